import type { WriteState } from '@/store/useWrite';
import { Button, TextButton } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { WriteButton } from './WriteButton';

interface Props extends Omit<SheetProps, 'footer' | 'detail'> {
  /** What will happen, with any cost. */
  consequence: string;
  confirm: string;
  keep?: string;
  write: WriteState;
  onConfirm(): void;
}

export function ConfirmSheet({ consequence, confirm, keep = 'Go back', write, onConfirm, ...sheet }: Props) {
  const footer = (
    <>
      <WriteButton look="danger" label={confirm} write={write} onPress={write.unanswered ? write.retry : onConfirm} />
      <TextButton label={keep} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text>{consequence}</Text>
    </Sheet>
  );
}

/** The two answers to "Discard what you typed?". */
export function DiscardChoice({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  return (
    <>
      <Button look="main" label="Keep editing" onPress={onKeep} />
      <TextButton colour="red" label="Discard changes" onPress={onDiscard} />
    </>
  );
}
