import { Controlled, Field, FormSheet, LevelChips, type Closable } from '@/components';
import { useMe } from '@/store/session';
import { useRouteForm } from '@/store/useRouteForm';

export function ProfileSheet({ onClose }: Closable) {
  const { name, level, role } = useMe();
  const form = useRouteForm(
    'updateMe',
    { name, level: level ?? undefined },
    { done: 'Profile saved', onDone: onClose },
  );
  return (
    <FormSheet title="Edit profile" form={form} onClose={onClose}>
      <Field control={form.control} name="name" label="Name" kind="name" onSubmitEditing={form.submit} />
      {role === 'student' && (
        <Controlled control={form.control} name="level">
          {(field) => <LevelChips {...field} />}
        </Controlled>
      )}
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: Closable) {
  const form = useRouteForm('changeEmail', { email: '', password: '' }, { done: 'Email changed', onDone: onClose });
  return (
    <FormSheet
      title="Change email"
      detail="Emailed notes and notices stop until you turn them on for the new address."
      form={form}
      onClose={onClose}
    >
      <Field control={form.control} name="email" label="New email" kind="email" onNext={() => form.focus('password')} />
      <Field
        control={form.control}
        name="password"
        label="Your password"
        kind="password"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Closable) {
  const form = useRouteForm(
    'changePassword',
    { password: '', newPassword: '' },
    { done: 'Password changed', onDone: onClose },
  );
  return (
    <FormSheet title="Change password" detail="This signs you out on your other devices." form={form} onClose={onClose}>
      <Field
        control={form.control}
        name="password"
        label="Current password"
        kind="password"
        onNext={() => form.focus('newPassword')}
      />
      <Field
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
