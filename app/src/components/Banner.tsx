import { StyleSheet, View } from 'react-native';
import { largeText, usePalette, type Tone } from '@/theme';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  tone?: Tone;
  icon?: IconName;
  text: string;
  action?: { label: string; onPress(): void };
}

const icons = {
  plain: 'information-circle-outline',
  blue: 'information-circle',
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
} as const;

export function Banner({ tone = 'amber', icon, text, action }: Props) {
  const palette = usePalette();
  const colour = tone === 'plain' ? 'ink' : tone;
  const backgroundColor = palette[tone === 'plain' ? 'card' : (`${tone}Soft` as const)];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor, borderColor: `${palette[colour]}2E` }]}
    >
      <Row gap={10} style={styles.words}>
        <Icon name={icon ?? icons[tone]} colour={colour} />
        <Text kind="detail" colour={colour} fill>
          {text}
        </Text>
      </Row>
      {action && <TextButton {...action} colour={colour} />}
    </View>
  );
}

/** A quiet line of explanation. */
export function Hint({ icon = 'information-circle-outline', children }: { icon?: IconName; children: string }) {
  return (
    <Row gap={10} style={styles.hint}>
      <Icon name={icon} colour="muted" />
      <Text kind="lead" fill>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'stretch' : 'center',
    columnGap: 12,
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: 14,
  },
  words: { flex: largeText ? undefined : 1, paddingVertical: 12 },
  hint: { alignItems: 'flex-start' },
});
