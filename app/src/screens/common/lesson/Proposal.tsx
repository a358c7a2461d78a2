import type { Booking } from '@chalkhour/contract';
import { Button, Card, Column, Split, Text, WriteFailure } from '@/components';
import { shortDay, timeSpan } from '@/lib/time';
import { firstName } from '@/lib/words';
import { useWrite } from '@/store/useWrite';

/** A new time that the tutor has proposed, with its answers. */
export function Proposal({ lesson }: { lesson: Booking }) {
  const { id, proposedStart: start, actions } = lesson;
  const own = actions.includes('withdrawProposal');
  const accept = useWrite('acceptProposal', { done: 'Lesson moved' });
  const drop = useWrite('dropProposal', { done: 'The lesson keeps its time' });
  return (
    <>
      {start !== null && (
        <Card look="outline">
          <Column gap={2}>
            <Text kind="label" colour="amber">
              {own ? 'You proposed a new time' : `${firstName(lesson.tutorName)} proposes a new time`}
            </Text>
            <Text kind="section">
              {shortDay(start)}, {timeSpan(start, lesson.durationMin)}
            </Text>
            <Text kind="detail">The lesson keeps its time unless this is accepted. The cost stays the same.</Text>
          </Column>
          {own && <Button look="outline" label="Withdraw" busy={drop.busy} onPress={() => drop.send({ id })} />}
          {actions.includes('answerProposal') && (
            <Split>
              <Button label="Accept" busy={accept.busy} onPress={() => accept.send({ id, start })} />
              <Button look="outline" label="Decline" busy={drop.busy} onPress={() => drop.send({ id })} />
            </Split>
          )}
        </Card>
      )}
      <WriteFailure write={accept} />
      <WriteFailure write={drop} />
    </>
  );
}
