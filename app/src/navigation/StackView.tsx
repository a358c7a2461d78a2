import { usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

export interface StackViewProps {
  scenes: { key: string; content: ReactNode }[];
  onDismiss(key: string, count: number): void;
}

/** The platform's own stack, with its transitions and its swipe back. */
export function StackView({ scenes, onDismiss }: StackViewProps) {
  const { preventedRoutes } = usePreventRemoveContext();
  return (
    <ScreenStack style={styles.stack}>
      {scenes.map(({ key, content }) => (
        <ScreenStackItem
          key={key}
          screenId={key}
          style={StyleSheet.absoluteFill}
          headerConfig={{ hidden: true }}
          nativeBackButtonDismissalEnabled={false}
          preventNativeDismiss={preventedRoutes[key]?.preventRemove}
          onDismissed={({ nativeEvent }) => onDismiss(key, nativeEvent.dismissCount)}
          onNativeDismissCancelled={({ nativeEvent }) => onDismiss(key, nativeEvent.dismissCount)}
        >
          {content}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
