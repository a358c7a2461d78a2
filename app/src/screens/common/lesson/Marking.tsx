import type { Booking } from '@chalkhour/contract';
import { Button, Column, ConfirmSheet, Split, Text, useSheet, WriteFailure } from '@/components';
import { credits, firstName } from '@/lib/words';
import { useWrite } from '@/store/useWrite';

export function Marking({ lesson: { id, studentName, costCredits } }: { lesson: Booking }) {
  const sheet = useSheet();
  const held = useWrite('markBooking', { done: 'Marked as held' });
  const noShow = useWrite('markBooking', { done: 'Marked as a no-show', onDone: sheet.close });
  return (
    <Column gap={8}>
      <WriteFailure write={held} />
      <Split>
        <Button label="Mark as held" busy={held.busy} onPress={() => held.send({ id, status: 'held' })} />
        <Button look="outline" label="No-show" onPress={() => sheet.open(true)} />
      </Split>
      <Text kind="detail">Either one charges {credits(costCredits)}.</Text>
      {sheet.shown && (
        <ConfirmSheet
          title={`${firstName(studentName)} didn’t come?`}
          consequence={`A no-show is charged in full, ${credits(costCredits)}, and you cannot undo it.`}
          confirm="Mark as no-show"
          write={noShow}
          onConfirm={() => noShow.send({ id, status: 'no_show' })}
          onClose={sheet.close}
        />
      )}
    </Column>
  );
}
