import type { Availability } from '@chalkhour/contract';
import { StyleSheet, View } from 'react-native';
import { Chevron, ListRow, RowGroup, Section, useSheet } from '@/components';
import { hoursSpan, weekdayName, weekdays, type Hours } from '@/lib/time';
import { largeText, themed } from '@/theme';
import { blocksOn, WeekdaySheet } from './WeekdaySheet';

export function Week({ offered }: { offered: Availability }) {
  const sheet = useSheet<number>();
  return (
    <Section title="Every week">
      <RowGroup>
        {weekdays.map((weekday) => {
          const spans = blocksOn(weekday, offered.blocks);
          return (
            <ListRow
              key={weekday}
              title={weekdayName(weekday)}
              detail={spans.map(hoursSpan).join(', ') || 'Not teaching'}
              end={
                <>
                  {!largeText && <DayBar spans={spans} />}
                  <Chevron />
                </>
              }
              onPress={() => sheet.open(weekday)}
            />
          );
        })}
      </RowGroup>
      {sheet.shown !== undefined && <WeekdaySheet offered={offered} weekday={sheet.shown} onClose={sheet.close} />}
    </Section>
  );
}

const shareOfDay = (minutes: number) => `${(minutes / (24 * 60)) * 100}%` as const;

/** The day from midnight to midnight, so that the week's shape shows at a glance. */
function DayBar({ spans }: { spans: Hours[] }) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      {spans.map(({ startMin, endMin }, index) => (
        <View key={index} style={[styles.span, { left: shareOfDay(startMin), width: shareOfDay(endMin - startMin) }]} />
      ))}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    day: { width: '34%', height: 10, borderRadius: 5, backgroundColor: palette.track },
    span: { position: 'absolute', height: 10, borderRadius: 5, backgroundColor: palette.accent },
  }),
);
