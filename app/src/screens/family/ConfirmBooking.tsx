import { counted, placeName } from '@chalkhour/contract';
import { Card, Chips, Person, Text, TextButton } from '@/components';
import { shortDay, timeSpan, weekdayOf } from '@/lib/time';
import { dotted, firstName } from '@/lib/words';
import { againParams, openTab, useStack, type ScreenProps } from '@/navigation/routes';
import { useChildren } from '@/store/useChildren';
import { useKnown, useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { lessonsIn, QuoteScreen } from './booking/QuoteScreen';

export function ConfirmBooking({ route }: ScreenProps<'ConfirmBooking'>) {
  const stack = useStack();
  const { again, ...request } = route.params;
  const { tutorId, studentId, subject, level, start, durationMin, location, repeatWeekly } = request;
  const quote = useRead('quoteBooking', request);
  const tutor = useRead('getTutor', { id: tutorId });
  const child = useChildren().find(({ id }) => id === studentId);
  const suggestions = useKnown('listSuggestions', again ? {} : null).data?.items ?? [];

  const tutorParams = { id: tutorId, studentId, subject, level, durationMin, start };
  const book = useWrite('createBooking', {
    done: repeatWeekly ? 'Weekly lessons booked' : 'Lesson booked',
    onDone: () => openTab('Schedule'),
    onRefusal: ({ code }) =>
      code === 'slot_taken' && stack.popTo('Tutor', { ...tutorParams, lost: start }, { merge: true }),
  });

  return (
    <QuoteScreen
      title="Confirm Booking"
      read={quote}
      alsoReads={[tutor]}
      confirmLabel={(shown) =>
        repeatWeekly && !shown.refusal ? `Confirm ${counted(lessonsIn(shown), 'lesson')}` : 'Confirm booking'
      }
      write={book}
      onConfirm={({ costCredits }) => book.send({ ...request, expectedCost: costCredits })}
    >
      {suggestions.length > 1 && (
        <Chips
          label="Book again for"
          options={suggestions.map((value) => ({ value, label: firstName(value.studentName) }))}
          value={suggestions.find((suggestion) => suggestion.studentId === studentId)}
          onChange={(suggestion) => stack.setParams(againParams(suggestion))}
        />
      )}
      {quote.data && tutor.data && (
        <Card>
          <Person
            name={tutor.data.name}
            title={`${level} ${subject}${child ? ` for ${firstName(child.name)}` : ''}`}
            detail={dotted(tutor.data.name, placeName(location))}
          >
            <Text kind="label">
              {repeatWeekly ? `Every ${weekdayOf(start)}` : shortDay(start)}, {timeSpan(start, durationMin)}
            </Text>
          </Person>
        </Card>
      )}
      {!repeatWeekly && !book.busy && !book.unanswered && (
        <TextButton
          colour="accentText"
          label="Make it weekly"
          onPress={() => stack.setParams({ repeatWeekly: true })}
        />
      )}
      {(again || quote.data?.refusal?.code === 'slot_taken') && !book.unanswered && (
        <TextButton
          colour="accentText"
          label="Pick another time"
          onPress={() => stack.popTo('Tutor', tutorParams, { merge: true })}
        />
      )}
    </QuoteScreen>
  );
}
