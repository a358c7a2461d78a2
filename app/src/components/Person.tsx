import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@/lib/words';
import { largeText, themed } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  name: string;
  /** The name, unless given. */
  title?: string;
  detail?: string | null;
  large?: boolean;
  end?: ReactNode;
  children?: ReactNode;
}

/** Someone's initials beside a few lines about them. */
export function Person({ name, title, detail, large, end, children }: Props) {
  const styles = useStyles();
  return (
    <Row>
      {!largeText && (
        <View aria-hidden style={[styles.avatar, large && styles.large]}>
          <Text kind={large ? 'figure' : 'name'} colour="page" numberOfLines={1}>
            {initials(name)}
          </Text>
        </View>
      )}
      <Column fill gap={1}>
        <Text kind={large ? 'section' : 'name'}>{title ?? name}</Text>
        {!!detail && <Text kind="detail">{detail}</Text>}
        {children}
      </Column>
      {end}
    </Row>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    avatar: {
      width: 46,
      height: 46,
      borderRadius: 30,
      backgroundColor: palette.ink,
      alignItems: 'center',
      justifyContent: 'center',
    },
    large: { width: 60, height: 60 },
  }),
);
