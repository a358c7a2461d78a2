import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Text } from '@/components';
import { useStack } from '@/navigation/routes';
import { gutter } from '@/theme';

export function Welcome() {
  const stack = useStack();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="main"
      contentContainerStyle={[styles.page, { paddingTop: top + gutter, paddingBottom: bottom + 28 }]}
    >
      <Column gap={18} style={styles.brand}>
        <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
        <View accessible role="heading" aria-level={1} aria-label="Chalkhour">
          <Text kind="wordmarkLight" style={styles.chalk}>
            CHALK
          </Text>
          <Text kind="wordmark">HOUR</Text>
        </View>
        <Text colour="muted" style={styles.promise}>
          Book a tutor, keep your weekly slot, and see where every credit goes.
        </Text>
      </Column>
      <Column gap={10}>
        <Button label="Create account" onPress={() => stack.navigate('SignUp')} />
        <Button look="outline" label="Sign in" onPress={() => stack.navigate('SignIn')} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: gutter, gap: gutter },
  brand: { flexGrow: 1, justifyContent: 'center' },
  logo: { width: 76, height: 76 },
  chalk: { letterSpacing: 7 },
  promise: { maxWidth: 320 },
});
