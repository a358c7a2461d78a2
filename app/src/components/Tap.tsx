import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. Each of Paper's touchables would bring 1.3 MB of Material icons with it. */
export function Tap({ role = 'button', onPress, style, ...props }: TapProps) {
  // react-native-web lets Space press buttons only.
  function onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
    if (event.nativeEvent.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
