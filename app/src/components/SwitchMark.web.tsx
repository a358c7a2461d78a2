import { StyleSheet, View } from 'react-native';
import { themed } from '@/theme';

/** Drawn, because a browser's switch is an input, and an input cannot sit inside the row that is the control. */
export function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: palette.faint },
    on: { backgroundColor: palette.accent, alignItems: 'flex-end' },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: palette.onHero },
  }),
);
