import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gutter, themed } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen's title and footer, clear of the system's bars and the keyboard. */
export function Frame({ title, subtitle, actions, footer, scrolled, children }: FrameProps & { scrolled?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View role="main" style={[styles.page, { paddingBottom: isTab ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Row gap={8} style={[styles.header, scrolled && styles.ruled, { paddingTop: top + (isTab ? 20 : 14) }]}>
          {!isTab && <IconButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />}
          <Column fill gap={0} style={!isTab && styles.afterBack}>
            <Text kind={isTab ? 'title' : 'figure'} heading={1} numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text kind="lead" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        {children}
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    header: { paddingHorizontal: gutter, paddingBottom: 10, borderBottomWidth: 1, borderColor: palette.page },
    ruled: { borderColor: palette.track },
    afterBack: { marginLeft: 4 },
    footer: { paddingHorizontal: gutter, paddingVertical: 12, borderTopWidth: 1, borderColor: palette.track },
  }),
);
