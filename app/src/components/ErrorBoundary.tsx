import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutter } from '@/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          detail="Your lessons and credits are safe."
        >
          <Button label="Reopen Chalkhour" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', padding: gutter } });
