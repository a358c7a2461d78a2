import type { Child } from '@chalkhour/contract';
import { EmptyState, ListRow, Person, RowGroup, Screen, useSheet } from '@/components';
import { credits, dotted } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { ChildSheet, InviteSheet, LimitSheet, LoginSheet } from './children/ChildSheets';
import { DeleteChildSheet, UnlinkSheet } from './children/PartingSheets';

type Action = Child['actions'][number];

const sheets = {
  edit: ChildSheet,
  delegate: LimitSheet,
  invite: InviteSheet,
  giveLogin: LoginSheet,
  unlink: UnlinkSheet,
  delete: DeleteChildSheet,
};

export function ChildDetail({ route }: ScreenProps<'Child'>) {
  const children = useRead('listChildren', {});
  const child = children.data?.items.find(({ id }) => id === route.params.id);
  return (
    <Screen title="Child" reads={[children]}>
      {child ? <Actions child={child} /> : <EmptyState icon="people-outline" title="This child is not linked to you" />}
    </Screen>
  );
}

function Actions({ child }: { child: Child }) {
  const stack = useStack();
  const sheet = useSheet<Action>();
  const OpenSheet = sheet.shown && sheets[sheet.shown];
  const can = (action: Action) => child.actions.includes(action);
  const limit = child.monthlyLimit === null ? 'None' : `${credits(child.monthlyLimit)} a month`;
  return (
    <>
      <Person
        large
        name={child.name}
        detail={dotted(child.level, child.otherParent && `Also linked to ${child.otherParent.name}`)}
      />
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title="Notes and homework"
          onPress={() => stack.navigate('Notes', { studentId: child.id })}
        />
        {can('delegate') && (
          <ListRow
            icon="speedometer-outline"
            title="Monthly limit"
            detail={limit}
            onPress={() => sheet.open('delegate')}
          />
        )}
        {can('edit') && <ListRow icon="create-outline" title="Name and level" onPress={() => sheet.open('edit')} />}
        {can('invite') && (
          <ListRow icon="person-add-outline" title="Invite the other parent" onPress={() => sheet.open('invite')} />
        )}
        {can('giveLogin') && (
          <ListRow icon="key-outline" title="Give a login" onPress={() => sheet.open('giveLogin')} />
        )}
      </RowGroup>
      <RowGroup>
        {can('unlink') && <ListRow danger icon="unlink" title="Unlink" onPress={() => sheet.open('unlink')} />}
        {can('delete') && (
          <ListRow danger icon="trash-outline" title="Delete child’s account" onPress={() => sheet.open('delete')} />
        )}
      </RowGroup>
      {OpenSheet && <OpenSheet child={child} onClose={sheet.close} />}
    </>
  );
}
