import { CodeCard, ConfirmSheet, Hint, ListRow, RowGroup, Screen, Text, useSheet, WriteButton } from '@/components';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

export function CalendarFeed() {
  const feed = useRead('getCalendarFeed', {});
  const sheet = useSheet<'Get a new address' | 'Turn off feed'>();
  const create = useWrite('createCalendarFeed', { onDone: sheet.close });
  const revoke = useWrite('revokeCalendarFeed', { done: 'Calendar feed turned off', onDone: sheet.close });
  const write = sheet.shown === 'Turn off feed' ? revoke : create;
  const url = feed.data?.url;

  return (
    <Screen
      title="Calendar Feed"
      reads={[feed]}
      footer={!url && <WriteButton label="Turn on feed" write={create} onPress={() => create.send({})} />}
    >
      <Text>See your lessons in Apple, Google or Outlook Calendar. Moves and cancellations follow by themselves.</Text>
      {!!url && (
        <>
          <CodeCard long label="Feed address" code={url} />
          <Hint>In your calendar, choose to subscribe or add a calendar from a URL, and paste this address.</Hint>
          <Hint icon="lock-closed-outline">
            Anyone who has the address can see these lessons, so keep it to yourself.
          </Hint>
          <RowGroup>
            <ListRow icon="refresh" title="Get a new address" onPress={() => sheet.open('Get a new address')} />
            <ListRow
              danger
              icon="close-circle-outline"
              title="Turn off feed"
              onPress={() => sheet.open('Turn off feed')}
            />
          </RowGroup>
        </>
      )}
      {sheet.shown && (
        <ConfirmSheet
          title={`${sheet.shown}?`}
          consequence="The present address stops working, in every calendar that uses it."
          confirm={sheet.shown}
          write={write}
          onConfirm={() => write.send({})}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
