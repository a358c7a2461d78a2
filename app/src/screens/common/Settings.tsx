import {
  Card,
  Hint,
  ListRow,
  Person,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  useSheet,
  WriteFailure,
} from '@/components';
import { download } from '@/lib/download';
import { capitalised, dotted } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useStore } from '@/store/createStore';
import { useMe } from '@/store/session';
import { signOut } from '@/store/signOut';
import { pushDenied } from '@/store/usePush';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { EmailSheet, PasswordSheet, ProfileSheet } from './settings/AccountSheets';
import { ParentLink } from './settings/ParentLink';

export function Settings() {
  const stack = useStack();
  const me = useMe();
  const sheet = useSheet<'profile' | 'email' | 'password'>();
  const agency = useRead('getAgency', {}).data;
  const ownData = useWrite('linkOwnData', { minor: true, onDone: ({ url }) => download(url) });

  return (
    <Screen title="Settings">
      <Card onPress={() => sheet.open('profile')}>
        <Person
          name={me.name}
          detail={dotted(capitalised(me.role), me.role === 'student' && (me.level ?? 'Add your level'))}
          end={
            <Text kind="control" colour="accentText">
              Edit
            </Text>
          }
        />
      </Card>
      {me.role === 'student' && <ParentLink />}
      {me.role === 'tutor' && (
        <RowGroup>
          <ListRow
            icon="school-outline"
            title="Tutor profile"
            detail="Subjects, levels, rate and places"
            onPress={() => stack.navigate('TutorProfile')}
          />
        </RowGroup>
      )}
      <Notifications />
      <Section title="Account">
        <RowGroup>
          <ListRow icon="at" title="Change email" detail={me.email} onPress={() => sheet.open('email')} />
          <ListRow icon="key-outline" title="Change password" onPress={() => sheet.open('password')} />
          <ListRow
            icon="calendar-outline"
            title="Calendar feed"
            detail="See lessons in your own calendar"
            onPress={() => stack.navigate('CalendarFeed')}
          />
          <ListRow icon="download-outline" title="Download my data" onPress={() => ownData.send({})} />
        </RowGroup>
        <WriteFailure write={ownData} />
        <RowGroup>
          <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
          <ListRow danger icon="trash-outline" title="Delete account" onPress={() => stack.navigate('DeleteAccount')} />
        </RowGroup>
      </Section>
      {!!agency?.contact && (
        <Text kind="detail" centred selectable>
          Need help? {agency.name}: {agency.contact}
        </Text>
      )}
      {sheet.shown === 'profile' && <ProfileSheet onClose={sheet.close} />}
      {sheet.shown === 'email' && <EmailSheet onClose={sheet.close} />}
      {sheet.shown === 'password' && <PasswordSheet onClose={sheet.close} />}
    </Screen>
  );
}

function Notifications() {
  const me = useMe();
  const denied = useStore(pushDenied);
  const writes = { emailNotes: useWrite('updateMe'), emailNotices: useWrite('updateMe'), pushOn: useWrite('updateMe') };
  const bound = (name: keyof typeof writes) => ({
    on: writes[name].sending?.[name] ?? me[name],
    onChange: (on: boolean) => writes[name].send({ [name]: on }),
  });
  return (
    <Section title="Notifications">
      <RowGroup>
        {me.role !== 'tutor' && (
          <SwitchRow
            icon="document-text-outline"
            title="Email notes"
            detail="Each lesson’s follow-up note"
            {...bound('emailNotes')}
          />
        )}
        <SwitchRow
          icon="mail-outline"
          title="Email changes of plan"
          detail="Cancellations, moves and reminders"
          {...bound('emailNotices')}
        />
        <SwitchRow icon="notifications-outline" title="Push notifications" {...bound('pushOn')} />
      </RowGroup>
      {Object.entries(writes).map(([name, write]) => (
        <WriteFailure key={name} write={write} />
      ))}
      {denied && me.pushOn && (
        <Hint>This device does not allow notifications from Chalkhour, so reminders show in the app’s inbox only.</Hint>
      )}
    </Section>
  );
}
