import { counted, limits, terms, type BreakOutcome } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Calendar,
  ConfirmSheet,
  ListRow,
  RowGroup,
  Screen,
  Text,
  useChildFilter,
  useLessonTitle,
  useSheet,
  WriteButton,
  type Closable,
} from '@/components';
import { dayAndTime, deviceZone, rangeName, type DayRange } from '@/lib/time';
import { credits, dotted } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

export function TakeBreak({ route }: ScreenProps<'TakeBreak'>) {
  const { studentId, chips } = useChildFilter(route.params?.studentId);
  const [range, setRange] = useState<DayRange>();
  const sheet = useSheet<DayRange>();
  const footer = (
    <WriteButton
      label={range ? `Review ${rangeName(range)}` : 'Pick the days'}
      incomplete={!range}
      onPress={() => range && sheet.open(range)}
    />
  );
  return (
    <Screen title="Take a Break" footer={footer}>
      <Text kind="lead">Tap the first day away, then the last. Your weekly slots are kept.</Text>
      {chips}
      <Calendar daysAhead={limits.rangeDays} value={range} onChange={setRange} />
      {sheet.shown && <BreakSheet range={sheet.shown} studentId={studentId} onClose={sheet.close} />}
    </Screen>
  );
}

const goesAhead: Partial<Record<BreakOutcome, string>> = {
  too_near: `Goes ahead, as it is within ${terms.freeCancelHours} hours`,
  not_managed: 'Goes ahead, as you do not manage it',
};

function BreakSheet({ range, studentId, onClose }: Closable & { range: DayRange; studentId?: string }) {
  const stack = useStack();
  const titleOf = useLessonTitle();
  const request = { ...range, studentId, timezone: deviceZone() };
  const preview = useRead('previewBreak', request);
  const write = useWrite('takeBreak', { done: 'Break planned', onDone: () => stack.goBack() });
  const { lessons = [], credits: released = 0 } = preview.data ?? {};
  const count = lessons.filter(({ outcome }) => !goesAhead[outcome]).length;
  const cost = released ? `This costs nothing, and releases ${credits(released)}.` : 'This costs nothing.';
  return (
    <ConfirmSheet
      title={`Away ${rangeName(range)}?`}
      preview={preview}
      consequence={count > 0 ? cost : undefined}
      confirm={`Call off ${count > 0 ? counted(count, 'lesson') : 'lessons'}`}
      keep="Change the dates"
      write={write}
      onConfirm={() => write.send(request)}
      onClose={onClose}
    >
      {count === 0 && <Text>There is nothing to call off on these days.</Text>}
      <RowGroup>
        {lessons.map((lesson, index) => (
          <ListRow
            key={index}
            danger={!goesAhead[lesson.outcome]}
            icon={goesAhead[lesson.outcome] ? 'calendar-outline' : 'close-circle-outline'}
            title={dayAndTime(lesson.start)}
            detail={dotted(titleOf(lesson), goesAhead[lesson.outcome] ?? 'To call off')}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
