import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysAfter, daysIn, longDay, monthName, shortWeekday, weekdays, written, type DayRange } from '@/lib/time';
import { useToday } from '@/store/today';
import { target, themed } from '@/theme';
import { Grid } from './Layout';
import { Pager } from './Pager';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  value?: DayRange;
  daysAhead: number;
  onChange(range: DayRange): void;
}

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;

/** A first tap picks a day, and a second stretches it to a range. */
export function Calendar({ value, daysAhead, onChange }: Props) {
  const styles = useStyles();
  const today = useToday();
  const [first, setFirst] = useState(firstOfMonth(value?.from ?? today));
  const [anchor, setAnchor] = useState<string>();
  const latest = daysAfter(today, daysAhead);
  const nextMonth = firstOfMonth(daysAfter(first, 31));

  function pick(day: string) {
    const stretching = anchor !== undefined && anchor <= day;
    onChange({ from: stretching ? anchor : day, to: day });
    setAnchor(stretching ? undefined : day);
  }

  return (
    <View>
      <Pager
        title={monthName(first)}
        unit="month"
        onEarlier={first > today && (() => setFirst(firstOfMonth(daysAfter(first, -1))))}
        onLater={nextMonth <= latest && (() => setFirst(nextMonth))}
      />
      <View style={styles.month}>
        <Grid columns={7} gap={0}>
          {weekdays.map((weekday) => (
            <Text key={weekday} kind="tiny" colour="muted" centred aria-hidden style={styles.weekday}>
              {shortWeekday(weekday)}
            </Text>
          ))}
          {weekdays.slice(1, Number(written(first, 'i'))).map((blank) => (
            <View key={blank} />
          ))}
          {daysIn({ from: first, to: daysAfter(nextMonth, -1) }).map((day) => {
            const within = !!value && value.from <= day && day <= value.to;
            const edge = day === value?.from || day === value?.to;
            const disabled = day < today || day > latest;
            return (
              <Tap
                key={day}
                role="checkbox"
                aria-checked={within}
                aria-label={longDay(day)}
                disabled={disabled}
                onPress={() => pick(day)}
                style={[styles.day, within && styles.within, edge && styles.edge]}
              >
                <Text kind="cell" centred colour={edge ? 'page' : disabled ? 'faint' : 'ink'}>
                  {written(day, 'd')}
                </Text>
              </Tap>
            );
          })}
        </Grid>
      </View>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    // Wide enough for seven full targets on the smallest phone, and tall enough for any month.
    month: { marginHorizontal: -15, minHeight: 6 * (target + 2) + 24 },
    weekday: { paddingBottom: 6 },
    day: { height: target, marginVertical: 1, justifyContent: 'center' },
    within: { backgroundColor: palette.track },
    edge: { borderRadius: 10, backgroundColor: palette.ink },
  }),
);
