import { useState } from 'react';
import { AgendaRow, Button, EmptyState, IconButton, ListScreen, Segmented, useChildFilter } from '@/components';
import { openTab, useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useChildren } from '@/store/useChildren';
import { useLessons } from '@/store/useLessons';
import { NoLessons } from './lesson/NoLessons';

const whenOptions = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function Schedule() {
  const isTutor = useMe().role === 'tutor';
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const { studentId, chips } = useChildFilter();
  const lessons = useLessons(when, studentId);

  return (
    <ListScreen
      title="Schedule"
      actions={!isTutor && <FamilyActions />}
      list={lessons}
      row={(lesson, previous) => <AgendaRow lesson={lesson} previous={previous} />}
      empty={
        when === 'past' ? (
          <EmptyState
            icon="time-outline"
            title="No past lessons"
            detail="Lessons move here, with their notes, once they are over."
          />
        ) : isTutor ? (
          <EmptyState
            icon="calendar-outline"
            title="Nothing coming up"
            detail="Families book the hours that you offer."
          >
            <Button label="Check your hours" onPress={() => openTab('Availability')} />
          </EmptyState>
        ) : (
          <NoLessons />
        )
      }
    >
      <Segmented label="Lessons to show" options={whenOptions} value={when} onChange={setWhen} />
      {chips}
    </ListScreen>
  );
}

function FamilyActions() {
  const stack = useStack();
  const me = useMe();
  const children = useChildren();
  const booksForAnyone = (me.role === 'parent' ? children : [me]).some(({ whyNotBook }) => !whyNotBook);
  return (
    <>
      {booksForAnyone && (
        <IconButton label="Take a break" icon="airplane-outline" onPress={() => stack.navigate('TakeBreak')} />
      )}
      <IconButton label="Weekly slots" icon="repeat" onPress={() => stack.navigate('WeeklySlots')} />
    </>
  );
}
