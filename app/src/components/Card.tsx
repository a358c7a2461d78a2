import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { themed } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Tap, type TapProps } from './Tap';

interface Props extends Partial<TapProps> {
  look?: 'outline' | 'dashed' | 'hero' | 'picked';
  row?: boolean;
}

export function Card({ look, row, onPress, style, children, ...props }: Props) {
  const styles = useStyles();
  const all = [styles.card, look && styles[look], row && styles.row, style];
  return onPress ? (
    <Tap onPress={onPress} style={all} {...props}>
      {children}
    </Tap>
  ) : (
    <View style={all} {...props}>
      {children}
    </View>
  );
}

/** One of several cards to pick from. */
export function OptionCard({ picked, children, ...props }: TapProps & { picked: boolean }) {
  return (
    <Card row role="radio" aria-checked={picked} look={picked ? 'picked' : undefined} {...props}>
      <Icon name={picked ? 'checkmark-circle' : 'ellipse-outline'} size={24} colour={picked ? 'green' : 'muted'} />
      <Column fill gap={2}>
        {children}
      </Column>
    </Card>
  );
}

/** Rows in one card, with a line between each. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderColor: palette.line,
      borderWidth: 1,
      borderRadius: 12,
      padding: 14,
      gap: 12,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    outline: { backgroundColor: palette.page },
    dashed: {
      backgroundColor: palette.page,
      borderColor: palette.faint,
      borderStyle: 'dashed',
      padding: 22,
      alignItems: 'center',
    },
    hero: { backgroundColor: palette.hero, borderColor: palette.hero, borderRadius: 16, padding: 18 },
    picked: { backgroundColor: palette.greenSoft, borderColor: palette.green },
    group: { padding: 0, gap: 0, overflow: 'hidden' },
    divider: { marginHorizontal: 14 },
  }),
);
