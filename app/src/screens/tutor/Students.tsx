import { Card, Chevron, EmptyState, ListScreen, Person } from '@/components';
import { levelAndNextLesson } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';

export function Students() {
  const stack = useStack();
  const today = useToday();
  const pupils = useRead('listPupils', {});
  return (
    <ListScreen
      title="Students"
      subtitle="Their lessons, notes and homework"
      list={pupils}
      row={(pupil) => (
        <Card onPress={() => stack.navigate('Student', { id: pupil.id })}>
          <Person name={pupil.name} detail={levelAndNextLesson(pupil, today)} end={<Chevron />} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="No students yet"
          detail="A student appears here once a lesson with you is booked."
        />
      }
    />
  );
}
