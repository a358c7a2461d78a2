import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string | null | false;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <Card look="dashed">
      <Icon name={icon} size={32} colour="faint" />
      <Text kind="name" centred>
        {title}
      </Text>
      {!!detail && (
        <Text kind="lead" centred>
          {detail}
        </Text>
      )}
      {children && (
        <Column gap={4} style={styles.actions}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { minWidth: 180, maxWidth: '100%' } });
