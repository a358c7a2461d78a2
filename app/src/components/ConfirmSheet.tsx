import type { Read } from '@/store/useRead';
import type { WriteState } from '@/store/useWrite';
import { TextButton } from './Button';
import { Loaded } from './ReadStates';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { WriteButton } from './WriteButton';

interface Props extends Omit<SheetProps, 'footer' | 'detail'> {
  /** What will happen, with any cost. Without it there is nothing to confirm. */
  consequence: string | undefined;
  /** Where only the server can say what will happen. */
  preview?: Read;
  confirm: string;
  keep?: string;
  write: WriteState;
  onConfirm(): void;
}

export function ConfirmSheet(props: Props) {
  const { consequence, preview, confirm, keep = 'Go back', write, onConfirm, children, ...sheet } = props;
  const footer = (
    <>
      <WriteButton
        look="danger"
        label={confirm}
        incomplete={!consequence}
        write={write}
        onPress={write.unanswered ? write.retry : onConfirm}
      />
      <TextButton label={keep} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Loaded reads={preview ? [preview] : []} rows={1}>
        {!!consequence && <Text>{consequence}</Text>}
        {children}
      </Loaded>
    </Sheet>
  );
}
