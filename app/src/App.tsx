import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { iconFont } from '@/components/Icon';
import { Toast } from '@/components/Toast';
import { Navigation } from '@/navigation/Navigation';
import { PortsContext, type Ports } from '@/services/ports';
import { restoreReplies } from '@/store/replies';
import { finishSignOuts } from '@/store/signOut';
import { columnWidth, fontFiles, themes } from '@/theme';

export function App({ ports }: { ports: Ports }) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const wide = useWindowDimensions().width > columnWidth;
  const [fontsLoaded, fontsFailed] = useFonts({ ...fontFiles, ...iconFont });
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreReplies().then(() => setRestored(true));
  }, []);
  useEffect(() => finishSignOuts(), []);

  const { card, page, line } = theme.palette;
  return (
    <SafeAreaProvider style={{ backgroundColor: wide ? card : page }}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <ThemeProvider theme={theme}>
        <PortsContext value={ports}>
          <View style={[styles.column, wide && styles.edged, { backgroundColor: page, borderColor: line }]}>
            {restored && (fontsLoaded || fontsFailed) && (
              <ErrorBoundary>
                <Navigation />
                <Toast />
              </ErrorBoundary>
            )}
          </View>
        </PortsContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  edged: { borderLeftWidth: 1, borderRightWidth: 1 },
});
