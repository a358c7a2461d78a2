import type { ReactNode } from 'react';
import { Button, Card, IconButton, Screen, Split, Text, WriteFailure } from '@/components';
import { longDay } from '@/lib/time';
import { firstName } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRead, type Read } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { StartingLessons } from './lesson/StartingLessons';

/** What every role's Home has: the greeting, the inbox, Settings, a lesson that is due, and the one question about email. */
export function HomeScreen({ reads, children }: { reads: Read[]; children: ReactNode }) {
  const stack = useStack();
  const me = useMe();
  const today = useToday();
  const unread = useRead('listNotices', {}).data?.unread ?? 0;
  const actions = (
    <>
      <IconButton
        label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
        icon="notifications-outline"
        dot={unread > 0}
        onPress={() => stack.navigate('Inbox')}
      />
      <IconButton label="Settings" icon="settings-outline" onPress={() => stack.navigate('Settings')} />
    </>
  );
  return (
    <Screen title={`Hello, ${firstName(me.name)}`} subtitle={longDay(today)} actions={actions} reads={reads}>
      <StartingLessons />
      {children}
      {!me.emailAsked && <EmailQuestion />}
    </Screen>
  );
}

function EmailQuestion() {
  const { email, role } = useMe();
  const update = useWrite('updateMe', { done: 'Saved. You can change this in Settings.' });
  const answer = (yes: boolean) => update.send({ emailNotes: yes, emailNotices: yes });
  return (
    <Card look="outline">
      <Text kind="name">
        {role === 'tutor' ? 'Get changes of plan by email?' : 'Get notes and changes of plan by email?'}
      </Text>
      <Text kind="lead">
        We’d write to <Text kind="control">{email}</Text>. If that’s mistyped, correct it in Settings first.
      </Text>
      <WriteFailure write={update} />
      <Split>
        <Button label="Yes, email me" onPress={() => answer(true)} />
        <Button look="outline" label="No thanks" onPress={() => answer(false)} />
      </Split>
    </Card>
  );
}
