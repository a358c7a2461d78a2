import { EmptyState, ListScreen, NoteCard, useChildFilter } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useLessons } from '@/store/useLessons';

export function Notes({ route }: ScreenProps<'Notes'>) {
  const { studentId, chips } = useChildFilter(route.params?.studentId);
  const lessons = useLessons('noted', studentId);
  return (
    <ListScreen
      title="Notes"
      list={lessons}
      row={(lesson) => <NoteCard lesson={lesson} />}
      empty={
        <EmptyState
          icon="document-text-outline"
          title="No notes yet"
          detail="After a lesson, the tutor’s note and any homework appear here."
        />
      }
    >
      {chips}
    </ListScreen>
  );
}
