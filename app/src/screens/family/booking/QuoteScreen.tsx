import { terms, type Quote, type WeekOutcome } from '@chalkhour/contract';
import { useState, type ReactNode } from 'react';
import { Badge, Banner, Card, Hint, Line, Screen, Section, WriteButton } from '@/components';
import { relativeDay, shortDay, time } from '@/lib/time';
import { credits, signed } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import type { Read } from '@/store/useRead';
import type { WriteState } from '@/store/useWrite';

const outcomeWords: Record<Exclude<WeekOutcome, 'booked'>, string> = {
  already_booked: 'Already booked',
  skipped: 'Skipped',
  blocked: 'Tutor away',
  too_soon: 'Too soon',
  unavailable: 'Not offered',
  clash: 'Already taken',
  student_busy: 'Has another lesson',
  over_limit: 'Over the limit',
  credits_short: 'Needs credits',
};

export const lessonsIn = (quote: Quote) => quote.dates.filter(({ outcome }) => outcome === 'booked').length;

interface Props {
  title: string;
  read: Read<Quote>;
  alsoReads: Read[];
  confirmLabel(quote: Quote): string;
  write: WriteState;
  onConfirm(quote: Quote): void;
  /** What is being booked. */
  children: ReactNode;
}

/** Shows what the server says a booking would do and cost, and takes the user's yes. */
export function QuoteScreen({ title, read, alsoReads, confirmLabel, write, onConfirm, children }: Props) {
  const stack = useStack();
  const me = useMe();
  // A booking whose answer was lost may have happened, and a fresh quote would then call its own slot taken.
  const [confirmed, setConfirmed] = useState<Quote>();
  const quote = write.busy || write.unanswered ? confirmed : read.data;
  if (!quote) return <Screen title={title} reads={[read]} />;

  const { shortfall, refusal } = quote;
  const topUp =
    shortfall > 0 && quote.payerId === me.id
      ? { label: 'Top up', onPress: () => stack.navigate('TopUp', { short: shortfall }) }
      : undefined;
  const confirm = () => {
    setConfirmed(quote);
    onConfirm(quote);
  };
  const footer =
    topUp && refusal?.code === 'credits_short' ? (
      <WriteButton {...topUp} />
    ) : (
      <WriteButton label={confirmLabel(quote)} whyNot={refusal?.message} write={write} onPress={confirm} />
    );

  return (
    <Screen title={title} reads={[read, ...alsoReads]} footer={footer}>
      {children}
      {quote.dates.length > 1 && <Weeks quote={quote} />}
      {shortfall > 0 && (
        <Banner
          text={`${quote.dates.length > 1 ? 'Booking every week' : 'This lesson'} needs ${credits(shortfall)} more.${topUp ? '' : ' Ask your parent to top up.'}`}
          action={refusal ? undefined : topUp}
        />
      )}
      <Sums quote={quote} />
    </Screen>
  );
}

function Weeks({ quote: { dates, costCredits } }: { quote: Quote }) {
  // A clock change in the tutor's zone can shift a week's time here.
  const timesDiffer = new Set(dates.map(({ start }) => time(start))).size > 1;
  return (
    <Section title={dates.length === 4 ? 'First four weeks' : 'First weeks'}>
      <Card>
        {dates.map(({ start, outcome }) => (
          <Line key={start} label={timesDiffer ? `${shortDay(start)}, ${time(start)}` : shortDay(start)}>
            {outcome === 'booked' ? costCredits : <Badge tone="amber" label={outcomeWords[outcome]} />}
          </Line>
        ))}
      </Card>
      {timesDiffer && (
        <Hint icon="globe-outline">The time shifts because your clocks and the tutor’s do not change together.</Hint>
      )}
    </Section>
  );
}

function Sums({ quote }: { quote: Quote }) {
  const today = useToday();
  const { freeUntil } = quote;
  const lesson = quote.dates.length > 1 ? 'The first lesson' : 'This lesson';
  if (quote.refusal) {
    return (
      <Card look="outline">
        <Line label="Available now">{quote.available}</Line>
        <Line label="Cost of a lesson">{quote.costCredits}</Line>
      </Card>
    );
  }
  return (
    <>
      <Card look="outline">
        <Line label="Available now">{quote.available}</Line>
        <Line label={lessonsIn(quote) > 1 ? 'Held for these lessons' : 'Held for this lesson'}>
          {signed(-quote.total)}
        </Line>
        <Line total label="Balance after booking">
          {credits(quote.balanceAfter)}
        </Line>
      </Card>
      <Hint>
        {freeUntil
          ? `${lesson} is free to cancel until ${relativeDay(freeUntil, today)} at ${time(freeUntil)}. After that it is charged in full.`
          : `${lesson} starts within ${terms.freeCancelHours} hours, so cancelling it would be charged in full.`}
      </Hint>
    </>
  );
}
