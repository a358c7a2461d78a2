import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { usePalette } from '@/theme';

/** Only shows the state: the whole row around it is the control. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View aria-hidden style={styles.mark}>
      <Switch value={on} color={usePalette().accent} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { pointerEvents: 'none' } });
