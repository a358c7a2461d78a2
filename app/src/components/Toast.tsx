import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '@/store/createStore';
import { toast } from '@/store/toast';
import { gutter, themed } from '@/theme';
import { TextButton } from './Button';
import { Text } from './Text';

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
          <View style={styles.words}>
            <Text kind="control" colour="onAccent">
              {shown.text}
            </Text>
          </View>
          {shown.open && <TextButton label="Open" name="Open notice" colour="onAccent" onPress={open} />}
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
      paddingHorizontal: 18,
      borderRadius: 22,
      backgroundColor: palette.accent,
      boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
      pointerEvents: 'box-none',
    },
    words: { flexShrink: 1, paddingVertical: 12, pointerEvents: 'none' },
  }),
);
