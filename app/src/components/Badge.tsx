import { StyleSheet, View } from 'react-native';
import { usePalette, type Colour, type Tone } from '@/theme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone | 'accent';
}

function coloursOf(tone: BadgeProps['tone']): [Colour, Colour] {
  if (tone === 'accent') return ['onAccent', 'accent'];
  return tone === 'plain' ? ['ink', 'track'] : [tone, `${tone}Soft`];
}

export function Badge({ label, tone }: BadgeProps) {
  const [text, fill] = coloursOf(tone);
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      <Text kind="badge" colour={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function UnreadDot() {
  return <View role="img" aria-label="Unread" style={[styles.dot, { backgroundColor: usePalette().accent }]} />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: 6, paddingHorizontal: 7, paddingVertical: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
