import { counted, limits, terms, type BreakOutcome, type Output } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Calendar,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  Section,
  Text,
  useChildFilter,
  useLessonTitle,
  WriteButton,
} from '@/components';
import { dayAndTime, deviceZone, rangeName, type DayRange } from '@/lib/time';
import { credits, dotted } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

type Summary = Output<'previewBreak'>;

const goesAhead: Partial<Record<BreakOutcome, string>> = {
  too_near: `Goes ahead: it is within ${terms.freeCancelHours} hours`,
  not_managed: 'Goes ahead: you do not manage it',
};

const calledOff = (summary?: Summary) => summary?.lessons.filter(({ outcome }) => !goesAhead[outcome]).length ?? 0;

export function TakeBreak({ route }: ScreenProps<'TakeBreak'>) {
  const stack = useStack();
  const { studentId, chips } = useChildFilter(route.params?.studentId);
  const [range, setRange] = useState<DayRange>();
  const request = range ? { ...range, studentId, timezone: deviceZone() } : null;
  const preview = useRead('previewBreak', request);
  const write = useWrite('takeBreak', { done: 'Break planned', onDone: () => stack.goBack() });
  const count = calledOff(preview.data);
  const staying = (preview.data?.lessons.length ?? 0) - count;

  const footer = (
    <>
      {preview.data && count > 0 && (
        <Text kind="detail" centred>
          {preview.data.credits ? `Free, and releases ${credits(preview.data.credits)}.` : 'Free.'}
          {staying > 0 && ` ${counted(staying, 'other goes', 'others go')} ahead.`}
        </Text>
      )}
      <WriteButton
        label={count ? `Call off ${counted(count, 'lesson')}` : preview.data ? 'Nothing to call off' : 'Pick the days'}
        incomplete={count === 0}
        write={write}
        onPress={() => request && write.send(request)}
      />
    </>
  );

  return (
    <Screen title="Take a Break" footer={footer}>
      <Text kind="lead">Tap the first day away, then the last. Your weekly slots are kept.</Text>
      {chips}
      <Calendar daysAhead={limits.rangeDays} value={range} onChange={setRange} />
      {range && (
        <Section title={rangeName(range)}>
          <Loaded reads={[preview]} rows={1}>
            {preview.data && <Lessons {...preview.data} />}
          </Loaded>
        </Section>
      )}
    </Screen>
  );
}

function Lessons({ lessons }: Summary) {
  const titleOf = useLessonTitle();
  if (lessons.length === 0) return <Text kind="lead">No lessons fall on these days.</Text>;
  return (
    <RowGroup>
      {lessons.map((lesson, index) => (
        <ListRow
          key={index}
          icon={goesAhead[lesson.outcome] ? 'alert-circle-outline' : 'close-circle-outline'}
          title={dayAndTime(lesson.start)}
          detail={dotted(titleOf(lesson), goesAhead[lesson.outcome])}
        />
      ))}
    </RowGroup>
  );
}
