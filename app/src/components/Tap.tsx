import type { ReactNode } from 'react';
import { Platform, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '@/theme';

export interface TapProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. */
export function Tap({ role = 'button', onPress, children, ...props }: TapProps) {
  // react-native-web lets Space press buttons only.
  function onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
    if (event.nativeEvent.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={usePalette().pressed}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
