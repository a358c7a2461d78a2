import { terms, type Booking, type LessonAction } from '@chalkhour/contract';
import { ConfirmSheet, Hint, ListRow, RowGroup, useSheet, type Closable } from '@/components';
import { dayAndTime } from '@/lib/time';
import { credits, firstName } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useWrite } from '@/store/useWrite';
import { EndSeriesSheet } from './EndSeriesSheet';
import { ReportSheet } from './Report';

export function LessonActions({ lesson }: { lesson: Booking }) {
  const stack = useStack();
  const isTutor = useMe().role === 'tutor';
  const sheet = useSheet<'cancel' | 'skip' | 'endSeries' | 'report'>();
  const { id, seriesId, cancelCharge } = lesson;
  const can = (action: LessonAction) => lesson.actions.includes(action);
  const move = (how: 'move' | 'propose' | 'changeSeries') => () => stack.navigate('MoveLesson', { id, how });
  const cost = cancelCharge > 0 ? `Costs ${credits(cancelCharge)}` : isTutor ? 'Costs the family nothing' : 'Free';

  return (
    <>
      {lesson.whyNot !== null && <Hint>{lesson.whyNot}</Hint>}
      <RowGroup>
        <ListRow
          icon="chatbubble-outline"
          title={`Message ${firstName(isTutor ? lesson.studentName : lesson.tutorName)}`}
          onPress={() => stack.push('Thread', { id: lesson.threadId })}
        />
        {can('move') && <ListRow icon="swap-horizontal" title="Move lesson" onPress={move('move')} />}
        {can('propose') && <ListRow icon="swap-horizontal" title="Propose a new time" onPress={move('propose')} />}
        {can('changeSeries') && (
          <ListRow
            icon="repeat"
            title="Change weekly time"
            detail="From this lesson on"
            onPress={move('changeSeries')}
          />
        )}
        {can('resumeSeries') && seriesId !== null && (
          <ListRow
            icon="repeat"
            title="Resume series"
            onPress={() => stack.navigate('ConfirmSeries', { id: seriesId })}
          />
        )}
        {can('skip') && (
          <ListRow
            icon="play-skip-forward-outline"
            title="Skip this week"
            detail={cost}
            onPress={() => sheet.open('skip')}
          />
        )}
        {can('skip') && !isTutor && (
          <ListRow
            icon="airplane-outline"
            title="Take a break"
            detail="Skip several weeks, or later ones"
            onPress={() => stack.navigate('TakeBreak', { studentId: lesson.studentId })}
          />
        )}
        {can('report') && <ListRow icon="flag-outline" title="Report a problem" onPress={() => sheet.open('report')} />}
        {can('cancel') && (
          <ListRow
            danger
            icon="close-circle-outline"
            title="Cancel lesson"
            detail={cost}
            onPress={() => sheet.open('cancel')}
          />
        )}
        {can('endSeries') && (
          <ListRow danger icon="stop-circle-outline" title="End series" onPress={() => sheet.open('endSeries')} />
        )}
      </RowGroup>
      {(sheet.shown === 'cancel' || sheet.shown === 'skip') && (
        <CancelSheet lesson={lesson} how={sheet.shown} onClose={sheet.close} />
      )}
      {sheet.shown === 'endSeries' && seriesId !== null && <EndSeriesSheet id={seriesId} onClose={sheet.close} />}
      {sheet.shown === 'report' && <ReportSheet id={id} onClose={sheet.close} />}
    </>
  );
}

const ways = {
  cancel: {
    route: 'cancelBooking',
    title: 'Cancel this lesson?',
    verb: 'Cancel',
    free: 'Cancel lesson',
    done: 'Lesson cancelled',
  },
  skip: { route: 'skipBooking', title: 'Skip this week?', verb: 'Skip', free: 'Skip this week', done: 'Week skipped' },
} as const;

function CancelSheet({ lesson, how, onClose }: Closable & { lesson: Booking; how: keyof typeof ways }) {
  const { route, title, verb, free, done } = ways[how];
  const write = useWrite(route, { done, onDone: onClose });
  const charge = lesson.cancelCharge;
  const cost = charge
    ? `It starts within ${terms.freeCancelHours} hours, so it is charged in full: ${credits(charge)}.`
    : `Nothing is charged, and the hold of ${credits(lesson.costCredits)} is released.`;
  return (
    <ConfirmSheet
      title={title}
      consequence={`${lesson.subject} on ${dayAndTime(lesson.start)}. ${cost}${lesson.seriesId ? ' Other weeks stay as they are.' : ''}`}
      confirm={charge ? `${verb} and pay ${credits(charge)}` : free}
      keep="Keep lesson"
      write={write}
      onConfirm={() => write.send({ id: lesson.id, expectedCharge: charge })}
      onClose={onClose}
    />
  );
}
