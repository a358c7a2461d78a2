import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { largeText, themed } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  detail: string;
  end?: ReactNode;
  onPress?(): void;
}

/** A line of a history: the ledger, purchases, the inbox. */
export function FeedRow({ icon, title, body, detail, end, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {!largeText && (
        <View style={styles.disc}>
          <Icon name={icon} size={19} />
        </View>
      )}
      <Column fill gap={1}>
        <Text kind="strong">{title}</Text>
        {!!body && (
          <Text kind="lead" colour="ink">
            {body}
          </Text>
        )}
        <Text kind="detail">{detail}</Text>
      </Column>
      {end}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 11,
      borderBottomWidth: 1,
      borderColor: palette.track,
    },
    disc: {
      width: 40,
      height: 40,
      borderRadius: 20,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.card,
    },
  }),
);
