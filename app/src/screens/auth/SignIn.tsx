import { useWatch } from 'react-hook-form';
import { Field, Screen, TextButton, WriteButton } from '@/components';
import { useStack } from '@/navigation/routes';
import { startSession } from '@/store/session';
import { useRouteForm } from '@/store/useRouteForm';
import { emailToReset } from './ResetPassword';

export function SignIn() {
  const stack = useStack();
  const { control, focus, write, submit } = useRouteForm(
    'signIn',
    { email: '', password: '' },
    { onDone: startSession },
  );
  const email = useWatch({ control, name: 'email' });

  function resetPassword() {
    emailToReset.set(email);
    stack.navigate('ResetPassword');
  }

  return (
    <Screen title="Sign in" footer={<WriteButton label="Sign in" write={write} onPress={submit} />}>
      <Field control={control} name="email" label="Email" kind="email" onNext={() => focus('password')} />
      <Field control={control} name="password" label="Password" kind="password" onSubmitEditing={submit} />
      <TextButton label="Forgot your password?" colour="accentText" onPress={resetPassword} />
    </Screen>
  );
}
