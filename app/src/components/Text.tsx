import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fonts, themed, type Colour } from '@/theme';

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
  const ink = useInks()[colour ?? (kind === 'detail' || kind === 'lead' ? 'muted' : 'ink')];
  return (
    <PaperText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={fonts[kind].maxScale}
      style={[faces[kind], styles.text, ink, centred && styles.centred, fill && styles.fill, style]}
      {...props}
    />
  );
}

/** In a browser a sheet's styles are classes made once, where inline ones are converted for every text. */
function sheetOf<Name extends string, Value>(tokens: Record<Name, Value>, toStyle: (value: Value) => TextStyle) {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, toStyle(value)]);
  return StyleSheet.create<Record<Name, TextStyle>>(Object.fromEntries(entries));
}

const faces = sheetOf(fonts, ({ style }) => style);
const useInks = themed((palette) => sheetOf(palette, (color) => ({ color })));

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
