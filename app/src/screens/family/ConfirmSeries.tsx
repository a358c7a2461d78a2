import { counted, placeName } from '@chalkhour/contract';
import { Card, Hint, Person, Text, useLessonTitle } from '@/components';
import { shortDay, timeSpan, weekdayOf } from '@/lib/time';
import { dotted } from '@/lib/words';
import { openTab, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { lessonsIn, QuoteScreen } from './booking/QuoteScreen';

export function ConfirmSeries({ route }: ScreenProps<'ConfirmSeries'>) {
  const { id, from, start } = route.params;
  const newTime = from && start ? { id, from, start } : null;
  const titleOf = useLessonTitle();
  const all = useRead('listSeries', {});
  const quote = useRead(newTime ? 'quoteChange' : 'quoteResume', newTime ?? { id });
  const write = useWrite(newTime ? 'changeSeries' : 'resumeSeries', {
    done: newTime ? 'Weekly time changed' : 'Weekly lessons resumed',
    onDone: () => openTab('Schedule'),
  });
  const series = all.data?.items.find((each) => each.id === id);
  const first = quote.data?.dates[0]?.start;

  return (
    <QuoteScreen
      title={newTime ? 'Confirm New Time' : 'Resume Series'}
      read={quote}
      alsoReads={[all]}
      confirmLabel={(shown) => `${newTime ? 'Change' : 'Resume'} and book ${counted(lessonsIn(shown), 'lesson')}`}
      write={write}
      onConfirm={({ costCredits }) => write.send({ id, ...newTime, expectedCost: costCredits })}
    >
      {series && first !== undefined && (
        <>
          <Card>
            <Person
              name={series.tutorName}
              title={titleOf(series)}
              detail={dotted(series.tutorName, placeName(series.location))}
            >
              <Text kind="label">
                Every {weekdayOf(first)}, {timeSpan(first, series.durationMin)}
              </Text>
            </Person>
          </Card>
          {newTime && (
            <Hint icon="swap-horizontal">{`These replace the lessons from ${shortDay(newTime.from)} on, whose credits count as available below.`}</Hint>
          )}
        </>
      )}
    </QuoteScreen>
  );
}
