import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, gutter, largeText, themed } from '@/theme';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Closable {
  onClose(): void;
}

export interface SheetProps extends Closable {
  title: string;
  detail?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises over the screen for as long as it is rendered. */
export function Sheet({ title, detail, footer, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  const [rise] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const rising = Animated.timing(rise, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' });
    rising.start();
    return () => rising.stop();
  }, [rise]);

  return (
    <Modal
      visible={focused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + 16 }]}>
        <Animated.View style={[styles.sheet, { paddingBottom: bottom + 12, transform: [{ translateY: rise }] }]}>
          <Row style={styles.header}>
            <Text kind="section" heading={2} fill numberOfLines={3}>
              {title}
            </Text>
            <IconButton bare label="Close" icon="close" onPress={onClose} />
          </Row>
          <Contents footer={footer}>
            {!!detail && <Text kind="lead">{detail}</Text>}
            {children}
          </Contents>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The footer stays in view, but for large text, where it would leave no room and so scrolls with the rest. */
function Contents({ footer, children }: Pick<SheetProps, 'footer' | 'children'>) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const footerHeight = useRef(Infinity);
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const scrolls = needed > room + 1;

  // A failure appears above the button, and would push it out of sight.
  function followFooter({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > footerHeight.current) scroller.current?.scrollToEnd();
    footerHeight.current = layout.height;
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        tabIndex={scrolls ? 0 : undefined}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setNeeded(height)}
      >
        {children}
        {largeText && footer && <Column onLayout={followFooter}>{footer}</Column>}
      </ScrollView>
      {!largeText && footer && (
        <Column gap={4} style={[styles.footer, scrolls && styles.ruled]}>
          {footer}
        </Column>
      )}
    </>
  );
}

/** Which of a screen's sheets is open. */
export function useSheet<Which = true>() {
  const [shown, open] = useState<Which>();
  return { shown, open: (which: Which) => open(which), close: () => open(undefined) };
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
    sheet: {
      width: '100%',
      maxWidth: columnWidth,
      flexShrink: 1,
      borderTopLeftRadius: 22,
      borderTopRightRadius: 22,
      borderTopWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.page,
    },
    header: { paddingLeft: gutter, paddingRight: 10, paddingTop: 12, paddingBottom: 4 },
    content: { paddingHorizontal: gutter, paddingBottom: 8, gap: 14 },
    footer: {
      paddingHorizontal: gutter,
      paddingTop: 7,
      paddingBottom: 4,
      borderTopWidth: 1,
      borderColor: palette.page,
    },
    // Shows that there is more above it to scroll to.
    ruled: { borderColor: palette.line },
  }),
);
