import { StyleSheet, View } from 'react-native';
import { monthName, written } from '@/lib/time';
import { credits } from '@/lib/words';
import { themed } from '@/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  months: { month: string; credits: number }[];
  chosen: string;
  onChoose(month: string): void;
}

const barHeight = 100;

/** Credits by month. The chosen month is drawn in ink. */
export function BarChart({ label, months, chosen, onChoose }: Props) {
  const styles = useStyles();
  const most = Math.max(1, ...months.map((month) => month.credits));
  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {months.map(({ month, credits: amount }) => {
        const on = month === chosen;
        const text = { kind: on ? 'tinyStrong' : 'tiny', colour: on ? 'ink' : 'muted', numberOfLines: 1 } as const;
        const height = amount > 0 ? Math.max(6, (amount / most) * barHeight) : 0;
        return (
          <Tap
            key={month}
            role="radio"
            aria-checked={on}
            aria-label={`${monthName(month)}: ${credits(amount)}`}
            onPress={() => onChoose(month)}
            style={styles.month}
          >
            <Text {...text}>{amount}</Text>
            <View style={styles.track}>
              <View style={[styles.bar, on && styles.chosen, { height }]} />
            </View>
            <Text {...text}>{written(month, 'MMM')}</Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', marginHorizontal: -8 },
    month: { flex: 1, alignItems: 'center', gap: 5, borderRadius: 8 },
    track: {
      width: 24,
      height: barHeight,
      borderRadius: 7,
      justifyContent: 'flex-end',
      backgroundColor: palette.track,
    },
    bar: { borderRadius: 7, backgroundColor: palette.faint },
    chosen: { backgroundColor: palette.ink },
  }),
);
