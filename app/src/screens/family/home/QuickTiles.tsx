import type { Suggestion } from '@chalkhour/contract';
import { StyleSheet } from 'react-native';
import { Card, Icon, Split, Text, type IconName } from '@/components';
import { againParams, useStack } from '@/navigation/routes';
import { hasOwnWallet, useMe } from '@/store/session';

const tile = (icon: IconName, label: string, onPress: () => void) => ({ icon, label, onPress });

/** The three shortcuts of most use to this person now. */
export function QuickTiles({ suggestion }: { suggestion?: Suggestion }) {
  const stack = useStack();
  const me = useMe();
  const tiles = [
    suggestion && tile('repeat', 'Book again', () => stack.navigate('ConfirmBooking', againParams(suggestion))),
    !suggestion && me.schedulingMode === 'self' && tile('link', 'Link parent', () => stack.navigate('Settings')),
    hasOwnWallet(me) && tile('add-circle-outline', 'Top up', () => stack.navigate('TopUp')),
    tile('document-text-outline', 'Notes', () => stack.navigate('Notes')),
    tile('chatbubble-outline', 'Messages', () => stack.navigate('Inbox', { show: 'threads' })),
  ].filter((offered) => !!offered);

  return (
    <Split>
      {tiles.slice(0, 3).map(({ icon, label, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={24} />
          <Text kind="label" centred>
            {label}
          </Text>
        </Card>
      ))}
    </Split>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 12 },
});
