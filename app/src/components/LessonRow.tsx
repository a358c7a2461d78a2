import { placeName, type Booking } from '@chalkhour/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { daysBetween, dayAndMonth, longDay, relativeDay, time, written } from '@/lib/time';
import { capitalised, dotted, firstName, shortName } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { largeText, themed } from '@/theme';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Chevron } from './Icon';
import { Column, Spread } from './Layout';
import { Section } from './Section';
import { Text } from './Text';

export const statusBadges: Record<Booking['status'], BadgeProps> = {
  reserved: { label: 'Reserved', tone: 'blue' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  held: { label: 'Held', tone: 'plain' },
  cancelled: { label: 'Cancelled', tone: 'red' },
  no_show: { label: 'No-show', tone: 'amber' },
};

/** "Maths · Maya", or just the subject for the student themselves. */
export function useLessonTitle() {
  const { role } = useMe();
  return ({ subject, studentName }: Pick<Booking, 'subject' | 'studentName'>) =>
    dotted(subject, role === 'parent' && firstName(studentName), role === 'tutor' && shortName(studentName));
}

function briefDay(start: string, today: string) {
  const daysAway = daysBetween(today, start);
  if (daysAway === 0) return 'Today';
  return daysAway > 0 && daysAway < 14 ? written(start, 'EEE d') : dayAndMonth(start);
}

interface Props {
  lesson: Booking;
  /** Shows the day in place of the length, for a row that is under no day's heading. */
  dated?: boolean;
  /** The lesson's status, unless given. */
  badge?: BadgeProps;
}

export function LessonRow({ lesson, dated, badge: ownBadge }: Props) {
  const styles = useStyles();
  const stack = useStack();
  const { role } = useMe();
  const today = useToday();
  const title = useLessonTitle()(lesson);
  const detail = dotted(role === 'tutor' ? lesson.level : lesson.tutorName, placeName(lesson.location));
  // On a small phone the chevron would push the status onto a line of its own.
  const roomy = useWindowDimensions().width >= 380 && !largeText;
  const badge = ownBadge ?? statusBadges[lesson.status];
  return (
    <Card
      row={!largeText}
      accessibilityHint={longDay(lesson.start)}
      onPress={() => stack.push('Lesson', { id: lesson.id })}
      style={styles.card}
    >
      <View style={styles.when}>
        <Text kind="strong">{time(lesson.start)}</Text>
        <Text kind={largeText ? 'detail' : 'tiny'} colour="muted">
          {dated ? briefDay(lesson.start, today) : `${lesson.durationMin} min`}
        </Text>
      </View>
      <Column fill={!largeText} gap={2}>
        <Spread style={styles.title}>
          <Text kind="name" numberOfLines={2}>
            {title}
          </Text>
          <Badge {...badge} />
        </Spread>
        <Text kind="detail" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      {roomy && <Chevron />}
    </Card>
  );
}

/** A row of an agenda, under its day's heading if it is the first of that day. */
export function AgendaRow({ lesson, previous }: { lesson: Booking; previous?: Booking }) {
  const today = useToday();
  const row = <LessonRow lesson={lesson} />;
  if (previous && isSameDay(previous.start, lesson.start)) return row;
  return <Section title={capitalised(relativeDay(lesson.start, today, longDay))}>{row}</Section>;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: { gap: 10, paddingRight: largeText ? 14 : 8 },
    when: {
      minWidth: 62,
      paddingHorizontal: 8,
      paddingVertical: 5,
      borderRadius: 8,
      alignItems: 'center',
      backgroundColor: palette.page,
    },
    title: { columnGap: 6, rowGap: 2 },
  }),
);
