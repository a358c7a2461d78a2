import { terms } from '@chalkhour/contract';
import { ConfirmSheet, type Closable } from '@/components';
import { useWrite } from '@/store/useWrite';

export function EndSeriesSheet({ id, onClose }: Closable & { id: string }) {
  const write = useWrite('endSeries', { done: 'Series ended', onDone: onClose });
  return (
    <ConfirmSheet
      title="End this weekly series?"
      consequence={`The weekly slot is given up. Lessons ${terms.freeCancelHours} hours or more away are cancelled and their credits released. A nearer one goes ahead.`}
      confirm="End series"
      keep="Keep series"
      write={write}
      onConfirm={() => write.send({ id })}
      onClose={onClose}
    />
  );
}
