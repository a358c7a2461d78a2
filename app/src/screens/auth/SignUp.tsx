import { roles } from '@chalkhour/contract';
import { Column, Controlled, Field, Labelled, OptionCard, Screen, Text, WriteButton } from '@/components';
import { deviceZone } from '@/lib/time';
import { startSession } from '@/store/session';
import { useRouteForm } from '@/store/useRouteForm';

const roleWords = {
  parent: { name: 'Parent or guardian', does: 'Book and pay for your children’s lessons' },
  student: { name: 'Student', does: 'Take lessons and keep up with homework' },
  tutor: { name: 'Tutor', does: 'Offer your hours and teach' },
};

export function SignUp() {
  const { control, focus, write, submit } = useRouteForm(
    'signUp',
    { role: 'parent', name: '', email: '', password: '', timezone: deviceZone() },
    { onDone: startSession },
  );
  return (
    <Screen title="Create account" footer={<WriteButton label="Create account" write={write} onPress={submit} />}>
      <Controlled control={control} name="role">
        {({ value, onChange }) => (
          <Labelled label="I am a">
            <Column gap={8} role="radiogroup" aria-label="I am a">
              {roles.map((role) => (
                <OptionCard key={role} picked={role === value} onPress={() => onChange(role)}>
                  <Text kind="name">{roleWords[role].name}</Text>
                  <Text kind="detail">{roleWords[role].does}</Text>
                </OptionCard>
              ))}
            </Column>
          </Labelled>
        )}
      </Controlled>
      <Field control={control} name="name" label="Name" kind="name" onNext={() => focus('email')} />
      <Field control={control} name="email" label="Email" kind="email" onNext={() => focus('password')} />
      <Field control={control} name="password" label="Password" kind="newPassword" onSubmitEditing={submit} />
    </Screen>
  );
}
