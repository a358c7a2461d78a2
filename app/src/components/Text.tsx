import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fonts, usePalette, type Colour } from '@/theme';

interface Props extends TextProps {
  kind?: keyof typeof fonts;
  colour?: Colour;
  centred?: boolean;
  /** Takes the spare width of a row. */
  fill?: boolean;
  heading?: 1 | 2;
  children: ReactNode;
}

export function Text({ kind = 'body', colour, centred, fill, heading, style, ...props }: Props) {
  const color = usePalette()[colour ?? (kind === 'detail' || kind === 'lead' ? 'muted' : 'ink')];
  return (
    <PaperText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={fonts[kind].maxScale}
      style={[fonts[kind].style, styles.text, { color }, centred && styles.centred, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
