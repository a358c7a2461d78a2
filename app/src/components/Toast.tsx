import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '@/store/createStore';
import { toast } from '@/store/toast';
import { gutter, themed } from '@/theme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const icons = { done: 'checkmark-circle', notice: 'notifications', problem: 'information-circle' } as const;

/** Confirms an action or announces a notice. Touches pass through it, so it is never in the way. */
export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const shown = useStore(toast);

  useEffect(() => {
    if (!shown) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(shown.text);
    const timer = setTimeout(() => toast.set(null), shown.open ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);

  function open() {
    toast.set(null);
    shown?.open?.();
  }

  return (
    <View role="status" aria-live="polite" style={[styles.place, { bottom: bottom + 92 }]}>
      {shown && (
        <View style={styles.toast}>
          <Row gap={8} style={styles.words}>
            <Icon name={icons[shown.kind]} colour="accentText" />
            <Text kind="control" style={styles.text}>
              {shown.text}
            </Text>
          </Row>
          {shown.open && <TextButton label="Open" name="Open notice" colour="accentText" onPress={open} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    place: { position: 'absolute', left: gutter, right: gutter, alignItems: 'center', pointerEvents: 'box-none' },
    toast: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 14,
      borderRadius: 14,
      borderWidth: 1,
      borderColor: palette.accent,
      backgroundColor: palette.page,
      boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
      pointerEvents: 'box-none',
    },
    text: { flexShrink: 1 },
    words: { flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' },
  }),
);
