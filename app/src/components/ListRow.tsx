import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { largeText } from '@/theme';
import { Chevron, Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { SwitchMark } from './SwitchMark';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends AccessibilityProps {
  icon?: IconName;
  title: string;
  detail?: string | null | false;
  danger?: boolean;
  /** Takes the place of the chevron. */
  end?: ReactNode;
  onPress?(): void;
}

/** A row of a `RowGroup`. */
export function ListRow({ icon, title, detail, danger, end, onPress, ...access }: Props) {
  const colour = danger ? 'red' : 'ink';
  const content = (
    <>
      {icon && !largeText && <Icon name={icon} colour={colour} />}
      <Column fill gap={1}>
        <Text kind="strong" colour={colour}>
          {title}
        </Text>
        {!!detail && <Text kind="detail">{detail}</Text>}
      </Column>
      {end ?? (onPress && <Chevron />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={onPress} style={styles.row} {...access}>
      {content}
    </Tap>
  );
}

interface SwitchProps extends Pick<Props, 'icon' | 'title' | 'detail'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: SwitchProps) {
  return (
    <ListRow {...row} role="switch" aria-checked={on} end={<SwitchMark on={on} />} onPress={() => onChange(!on)} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    outlineOffset: -2,
  },
});
