import type { Child, Output } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Button,
  Controlled,
  Field,
  FormSheet,
  LevelChips,
  LinkCodeCard,
  readWholeNumber,
  Sheet,
  WriteButton,
  type Closable,
} from '@/components';
import { firstName } from '@/lib/words';
import { useRouteForm } from '@/store/useRouteForm';
import { useWrite } from '@/store/useWrite';

export interface ChildSheetProps extends Closable {
  child: Child;
}

/** Adds a child who has no login, or edits one. */
export function ChildSheet({ child, onClose }: Closable & { child?: Child }) {
  const form = useRouteForm(
    child ? 'updateChild' : 'addChild',
    { id: child?.id, name: child?.name ?? '', level: child?.level ?? '' },
    { done: child ? 'Saved' : 'Child added', onDone: onClose },
  );
  return (
    <FormSheet
      title={child ? 'Name and level' : 'Add a child'}
      detail={child ? undefined : 'You book for them. You can give them a login of their own later.'}
      confirm={child ? 'Save' : 'Add child'}
      form={form}
      onClose={onClose}
    >
      <Field control={form.control} name="name" label="Child’s name" kind="name" autoComplete="off" />
      <Controlled control={form.control} name="level">
        {(field) => <LevelChips {...field} />}
      </Controlled>
    </FormSheet>
  );
}

export function LimitSheet({ child: { id, name, monthlyLimit }, onClose }: ChildSheetProps) {
  const form = useRouteForm('updateChild', { id, monthlyLimit }, { done: 'Limit saved', onDone: onClose });
  return (
    <FormSheet
      title="Monthly limit"
      detail={`The most that ${firstName(name)} may book in a calendar month.`}
      form={form}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="monthlyLimit"
        label="Credits a month"
        hint="Leave it empty for no limit."
        kind="digits"
        read={readWholeNumber}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function LoginSheet({ child: { id, name }, onClose }: ChildSheetProps) {
  const form = useRouteForm(
    'giveChildLogin',
    { id, email: '', password: '' },
    { done: `${firstName(name)} can now sign in`, onDone: onClose },
  );
  return (
    <FormSheet
      title="Give a login"
      detail={`${firstName(name)} keeps every lesson and note, and you stay linked.`}
      confirm="Create login"
      form={form}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="email"
        label="Child’s email"
        kind="email"
        autoComplete="off"
        onNext={() => form.focus('password')}
      />
      <Field
        control={form.control}
        name="password"
        label="Child’s password"
        kind="newPassword"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function InviteSheet({ child: { id, name }, onClose }: ChildSheetProps) {
  const [code, setCode] = useState<Output<'inviteParent'>>();
  const invite = useWrite('inviteParent', { onDone: (issued) => setCode(issued) });
  return (
    <Sheet
      title="Invite the other parent"
      detail={`They sign up as a parent and enter a code under Children. You will share ${firstName(name)}’s lessons and notes, but not your credits.`}
      footer={
        code ? (
          <Button look="main" label="Done" onPress={onClose} />
        ) : (
          <WriteButton label="Get a link code" write={invite} onPress={() => invite.send({ id })} />
        )
      }
      onClose={onClose}
    >
      {code && <LinkCodeCard {...code} />}
    </Sheet>
  );
}
