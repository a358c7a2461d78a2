import { Children, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { gutter, largeText } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
}

export function Row({ gap = 12, wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <View style={[styles.row, wrap && styles.wrap, { gap }, style]} {...props} />;
}

export function Column({ gap = 12, fill, style, ...props }: Props & { fill?: boolean }) {
  return <View style={[fill && styles.fill, { gap }, style]} {...props} />;
}

/** Two things at either end of a line, or one under the other when they do not fit. */
export function Spread({ style, ...props }: ViewProps) {
  return <View style={[styles.row, styles.wrap, styles.spread, style]} {...props} />;
}

/** Equal shares of a line, or a column when text is large. */
export function Split({ gap = 10, children }: { gap?: number; children: ReactNode }) {
  if (largeText) return <Column gap={gap}>{children}</Column>;
  return (
    <View style={[styles.split, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.fill}>{child}</View>)}
    </View>
  );
}

export function Grid({ columns, gap = 8, children, ...props }: Props & { columns: number }) {
  return (
    <View style={[styles.split, styles.wrap, { margin: -gap / 2 }]} {...props}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 }}>{child}</View>
      ))}
    </View>
  );
}

export const stripGap = 8;

/** Scrolls sideways, out to the edges of the screen. */
export function Strip({ ref, ...props }: ViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row gap={stripGap} style={styles.stripContent} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', columnGap: 12, rowGap: 4 },
  split: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  strip: { marginHorizontal: -gutter, flexGrow: 0 },
  stripContent: { paddingHorizontal: gutter },
});
