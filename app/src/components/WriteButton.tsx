import { offline } from '@/store/connection';
import { useStore } from '@/store/createStore';
import { session } from '@/store/session';
import type { WriteState } from '@/store/useWrite';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends Omit<ButtonProps, 'busy' | 'disabled'> {
  /** Left out when the button only leads towards a change. */
  write?: WriteState;
  /** Disables the button, and is shown above it. */
  whyNot?: string | null | false;
  /** Disables the button when its own label, or the screen, already says what is missing. */
  incomplete?: boolean;
}

const offlineReason = 'You’re offline. This needs a connection.';

/** A button that needs the server: it says why it cannot be pressed, or what went wrong when it was. */
export function WriteButton({ write, whyNot, incomplete, label, name, look = 'main', ...button }: Props) {
  // Signed out, nothing watches for the connection to return, so trying is the only way to find out.
  const unreachable = useStore(offline) && session.get() !== null;
  const inDoubt = write?.unanswered || write?.busy;
  const reason = !inDoubt && (unreachable ? offlineReason : whyNot);
  return (
    <Column gap={8}>
      {write?.failure && <Banner tone="red" text={write.failure.message} />}
      {!!reason && reason !== write?.failure?.message && (
        <Text kind="detail" centred>
          {reason}
        </Text>
      )}
      <Button
        {...button}
        {...(write?.unanswered ? { label: 'Try again' } : { label, name })}
        look={look}
        busy={write?.busy}
        disabled={!!reason || (incomplete && !inDoubt)}
      />
    </Column>
  );
}

/** The failure of a change that has no button of its own, such as a switch. */
export function WriteFailure({ write }: { write: WriteState }) {
  if (!write.failure) return null;
  const action = write.unanswered ? { label: 'Try again', onPress: write.retry } : undefined;
  return <Banner tone="red" text={write.failure.message} action={action} />;
}
