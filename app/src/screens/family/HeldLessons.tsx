import { EmptyState, LessonRow, ListScreen, Text } from '@/components';
import { credits } from '@/lib/words';
import { useRead } from '@/store/useRead';

export function HeldLessons() {
  const lessons = useRead('listBookings', { when: 'holding' });
  return (
    <ListScreen
      title="Held Credits"
      list={lessons}
      row={(lesson) => (
        <LessonRow dated lesson={lesson} badge={{ tone: 'plain', label: credits(lesson.costCredits) }} />
      )}
      empty={
        <EmptyState icon="wallet-outline" title="Nothing is held" detail="Credits are held when you book a lesson." />
      }
    >
      <Text kind="lead">
        These credits are set aside. They are charged once a lesson has taken place, or come back if it is cancelled in
        time.
      </Text>
    </ListScreen>
  );
}
