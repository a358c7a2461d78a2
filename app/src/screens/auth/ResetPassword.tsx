import { terms } from '@chalkhour/contract';
import { useState } from 'react';
import { Field, Screen, Text, TextButton, WriteButton, WriteFailure } from '@/components';
import { createStore } from '@/store/createStore';
import { startSession } from '@/store/session';
import { useRouteForm } from '@/store/useRouteForm';
import { useWrite } from '@/store/useWrite';

/** What was typed on Sign in. As a route parameter it would be left in the browser's history. */
export const emailToReset = createStore('');

export function ResetPassword() {
  const [sentTo, setSentTo] = useState<string>();
  const { control, write, submit } = useRouteForm(
    'requestResetCode',
    { email: emailToReset.get() },
    { onDone: (_, { email }) => setSentTo(email) },
  );
  if (sentTo) return <NewPassword email={sentTo} />;
  return (
    <Screen title="Reset password" footer={<WriteButton label="Email me a code" write={write} onPress={submit} />}>
      <Text kind="lead">We’ll email you a code that lets you choose a new password.</Text>
      <Field control={control} name="email" label="Email" kind="email" onSubmitEditing={submit} />
    </Screen>
  );
}

function NewPassword({ email }: { email: string }) {
  const resend = useWrite('requestResetCode', { done: 'A new code is on its way' });
  const { control, focus, write, submit } = useRouteForm(
    'resetPassword',
    { email, code: '', password: '' },
    { done: 'Password changed', onDone: startSession },
  );
  return (
    <Screen title="Reset password" footer={<WriteButton label="Set password" write={write} onPress={submit} />}>
      <Text kind="lead">
        If {email} has an account, a code is on its way. It works for {terms.resetCodeMinutes} minutes.
      </Text>
      <Field
        control={control}
        name="code"
        label="Code"
        kind="digits"
        autoComplete="one-time-code"
        onNext={() => focus('password')}
      />
      <Field control={control} name="password" label="New password" kind="newPassword" onSubmitEditing={submit} />
      <TextButton label="Send a new code" colour="accentText" onPress={() => resend.send({ email })} />
      <WriteFailure write={resend} />
    </Screen>
  );
}
