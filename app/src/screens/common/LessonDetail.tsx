import { isOnline, placeName, type Booking } from '@chalkhour/contract';
import { Badge, Button, Card, Column, ListRow, Row, RowGroup, Screen, statusBadges, Text } from '@/components';
import { openWebLink } from '@/lib/links';
import { dayAndMonth, daysBetween, longDay, relativeDay, timeSpan } from '@/lib/time';
import { capitalised, credits } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { LessonActions } from './lesson/LessonActions';
import { LessonNote } from './lesson/LessonNote';
import { Marking } from './lesson/Marking';
import { Proposal } from './lesson/Proposal';
import { ReportOutcome } from './lesson/Report';

const paymentWords = {
  on_hold: 'Set aside until the lesson has taken place',
  released: 'Released, not charged',
  charged: 'Charged',
  refunded: 'Refunded',
};

export function LessonDetail({ route }: ScreenProps<'Lesson'>) {
  const read = useRead('getBooking', { id: route.params.id });
  const lesson = read.data;
  return (
    <Screen title="Lesson" reads={[read]}>
      {lesson && (
        <>
          <When lesson={lesson} />
          <Proposal lesson={lesson} />
          <ReportOutcome lesson={lesson} />
          {lesson.actions.includes('mark') && <Marking lesson={lesson} />}
          <LessonNote lesson={lesson} />
          <Particulars lesson={lesson} />
          <LessonActions lesson={lesson} />
        </>
      )}
    </Screen>
  );
}

function When({ lesson }: { lesson: Booking }) {
  const today = useToday();
  const day = capitalised(relativeDay(lesson.start, today, longDay));
  const { meetingUrl } = lesson;
  return (
    <Card look="hero">
      <Column gap={2}>
        <Text kind="control" colour="heroMuted">
          {lesson.level} {lesson.subject}
        </Text>
        <Text kind="figure" colour="onHero">
          {Math.abs(daysBetween(today, lesson.start)) > 1 ? day : `${day}, ${dayAndMonth(lesson.start)}`}
        </Text>
        <Text colour="onHero">
          {timeSpan(lesson.start, lesson.durationMin)} · {lesson.durationMin} min
        </Text>
      </Column>
      <Row wrap gap={6}>
        <Badge {...statusBadges[lesson.status]} />
        {lesson.seriesId !== null && <Badge tone="plain" label="Weekly" />}
      </Row>
      {meetingUrl !== null && (
        <Button look="accent" icon="videocam-outline" label="Join" onPress={() => openWebLink(meetingUrl)} />
      )}
    </Card>
  );
}

function Particulars({ lesson }: { lesson: Booking }) {
  const stack = useStack();
  const isTutor = useMe().role === 'tutor';
  const { tutorId, studentId, subject, level, durationMin } = lesson;
  const openTutor = () => stack.push('Tutor', { id: tutorId, studentId, subject, level, durationMin });
  const openStudent = () => stack.push('Student', { id: studentId });
  return (
    <RowGroup>
      <ListRow
        icon={isOnline(lesson.location) ? 'laptop-outline' : 'location-outline'}
        title={placeName(lesson.location)}
        detail="Place"
      />
      <ListRow
        icon="school-outline"
        title={lesson.tutorName}
        detail="Tutor"
        onPress={isTutor ? undefined : openTutor}
      />
      <ListRow
        icon="person-outline"
        title={lesson.studentName}
        detail="Student"
        onPress={isTutor ? openStudent : undefined}
      />
      <ListRow icon="wallet-outline" title={credits(lesson.costCredits)} detail={paymentWords[lesson.payment]} />
    </RowGroup>
  );
}
