import type { Child } from '@chalkhour/contract';
import { Segmented, Text, WriteFailure } from '@/components';
import { firstName } from '@/lib/words';
import { useMe } from '@/store/session';
import { useWrite } from '@/store/useWrite';

const options = [
  { value: false, label: 'Parent manages' },
  { value: true, label: 'Child manages' },
];

function whoBooks({ delegated, delegatedBy, otherParent, monthlyLimit, hasLogin, ...child }: Child, myId: string) {
  const name = firstName(child.name);
  if (!delegated) {
    const parents = otherParent ? `You and ${firstName(otherParent.name)}` : 'Only you';
    return `${parents} book and cancel for ${name}${hasLogin ? '' : ', who has no login yet'}.`;
  }
  const whose = !delegatedBy || delegatedBy.id === myId ? 'your' : `${firstName(delegatedBy.name)}’s`;
  return `${name} books and cancels with ${whose} credits${monthlyLimit === null ? '' : `, up to ${monthlyLimit} a month`}.`;
}

export function Delegation({ child }: { child: Child }) {
  const me = useMe();
  const update = useWrite('updateChild');
  return (
    <>
      {child.actions.includes('delegate') && (
        <Segmented
          onCard
          label={`Who books for ${child.name}`}
          options={options}
          value={child.delegated}
          onChange={(delegated) => update.send({ id: child.id, delegated })}
        />
      )}
      <Text kind="detail">{whoBooks(child, me.id)}</Text>
      <WriteFailure write={update} />
    </>
  );
}
