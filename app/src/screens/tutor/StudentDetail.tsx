import type { BookingList } from '@chalkhour/contract';
import { useState } from 'react';
import { EmptyState, IconButton, LessonRow, ListScreen, NoteCard, Person, Segmented, Stats } from '@/components';
import { dotted, firstName, listed } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useLessons } from '@/store/useLessons';
import { useRead } from '@/store/useRead';

const lists = [
  { value: 'noted', label: 'Notes' },
  { value: 'past', label: 'Past' },
  { value: 'upcoming', label: 'Upcoming' },
] as const;

export function StudentDetail({ route }: ScreenProps<'Student'>) {
  const stack = useStack();
  const { id } = route.params;
  const [when, setWhen] = useState<BookingList>('noted');
  const read = useRead('getPupil', { id });
  const lessons = useLessons(when, id);
  const pupil = read.data;
  return (
    <ListScreen
      title="Student"
      actions={
        pupil && (
          <IconButton
            label={`Message ${firstName(pupil.name)}`}
            icon="chatbubble-outline"
            onPress={() => stack.push('Thread', { id: pupil.threadId })}
          />
        )
      }
      reads={[read, lessons]}
      list={lessons}
      row={(lesson) => (when === 'noted' ? <NoteCard lesson={lesson} /> : <LessonRow dated lesson={lesson} />)}
      empty={
        when === 'noted' ? (
          <EmptyState
            icon="document-text-outline"
            title="No notes yet"
            detail="Mark a lesson as held, then write it up."
          />
        ) : (
          <EmptyState icon="calendar-outline" title={`No ${when} lessons`} />
        )
      }
    >
      {pupil && (
        <>
          <Person
            large
            name={pupil.name}
            detail={dotted(pupil.level, pupil.parents.length > 0 && `Child of ${listed(pupil.parents)}`)}
          />
          <Stats figures={{ Attended: pupil.held, 'No-shows': pupil.noShows, Cancelled: pupil.cancelled }} />
          <Segmented label="Show" options={lists} value={when} onChange={setWhen} />
        </>
      )}
    </ListScreen>
  );
}
