import { counted, type Booking } from '@chalkhour/contract';
import { useState } from 'react';
import { Banner, ConfirmSheet, LessonRow, Spread, TextButton, useSheet, type Closable } from '@/components';
import { dayOf, rangeName, toRanges } from '@/lib/time';
import { listed } from '@/lib/words';
import { call } from '@/services/api';
import { showToast } from '@/store/toast';
import { useAction } from '@/store/useWrite';

const shownAtFirst = 3;

/** The booked lessons that the hours no longer cover. A week off can leave dozens. */
export function LessonsOutside({ lessons }: { lessons: Booking[] }) {
  const [all, setAll] = useState(false);
  // The sheet keeps the lessons that it opened on, so that only what the tutor agreed to is cancelled.
  const sheet = useSheet<Booking[]>();
  const count = lessons.length;
  return (
    <>
      {count > 0 && (
        <Banner
          text={`${counted(count, 'booked lesson is', 'booked lessons are')} outside your hours, and will go ahead unless you move or cancel.`}
        />
      )}
      {(all ? lessons : lessons.slice(0, shownAtFirst)).map((lesson) => (
        <LessonRow key={lesson.id} dated lesson={lesson} />
      ))}
      {count > 1 && (
        <Spread>
          <TextButton colour="red" label={`Cancel all ${count}`} onPress={() => sheet.open(lessons)} />
          {count > shownAtFirst && (
            <TextButton
              colour="accentText"
              label={all ? 'Show fewer' : `Show all ${count}`}
              onPress={() => setAll(!all)}
            />
          )}
        </Spread>
      )}
      {sheet.shown && <CancelAllSheet lessons={sheet.shown} onClose={sheet.close} />}
    </>
  );
}

/** Each has a key of its own, so "Try again" carries on from where a lost connection stopped it. */
async function cancelEach(ids: string[], key: string) {
  for (const [index, id] of ids.entries()) await call('cancelBooking', { id, expectedCharge: 0 }, `${key}-${index}`);
}

function CancelAllSheet({ lessons, onClose }: Closable & { lessons: Booking[] }) {
  const these = counted(lessons.length, 'lesson');
  const days = listed(toRanges(lessons.map(({ start }) => dayOf(start))).map(rangeName));
  const write = useAction(cancelEach, {
    done: `${these} cancelled`,
    onDone: onClose,
    onRefusal() {
      onClose();
      showToast('Not all could be cancelled. Any that remain are still listed.', 'problem');
    },
  });
  return (
    <ConfirmSheet
      title={`Cancel ${these}?`}
      consequence={`They are on ${days}. Each family is told and pays nothing. Other weeks stay as they are.`}
      confirm={`Cancel ${these}`}
      keep="Keep lessons"
      write={write}
      onConfirm={() => write.send(lessons.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}
