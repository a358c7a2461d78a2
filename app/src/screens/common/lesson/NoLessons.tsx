import { Button, EmptyState } from '@/components';
import { openTab } from '@/navigation/routes';
import { useKnown } from '@/store/useRead';

export function NoLessons() {
  const hadLessons = !!useKnown('listBookings', { when: 'past' }).data?.items.length;
  return (
    <EmptyState icon="calendar-outline" title={hadLessons ? 'Nothing coming up' : 'No lessons yet – Find a tutor'}>
      <Button label="Find a tutor" onPress={() => openTab('FindTutor')} />
    </EmptyState>
  );
}
