import { Button, TextButton } from './Button';

/** The two answers to "Discard what you typed?". */
export function DiscardChoice({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }) {
  return (
    <>
      <Button look="main" label="Keep editing" onPress={onKeep} />
      <TextButton colour="red" label="Discard changes" onPress={onDiscard} />
    </>
  );
}
