import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '@/theme';
import { Card } from './Card';
import { Column, Split, Spread } from './Layout';
import { Text } from './Text';

/** A label with its value opposite. A total is bold, under a rule. */
export function Line({ label, total, children }: { label: string; total?: boolean; children: ReactNode }) {
  return (
    <>
      {total && <Divider />}
      <Spread>
        <Text kind={total ? 'strong' : 'body'}>{label}</Text>
        {typeof children === 'object' ? children : <Text kind="strong">{children}</Text>}
      </Spread>
    </>
  );
}

export function Stats({ figures }: { figures: Record<string, number> }) {
  return (
    <Split>
      {Object.entries(figures).map(([label, figure]) => (
        <Card key={label} accessible style={styles.stat}>
          <Text kind="detail">{label}</Text>
          <Text kind="figure">{figure}</Text>
        </Card>
      ))}
    </Split>
  );
}

interface HeroFigureProps {
  label: string;
  figure: number | string;
  /** The smaller figure, at the end of the line. */
  second?: boolean;
}

/** A figure on a hero card. */
export function HeroFigure({ label, figure, second }: HeroFigureProps) {
  return (
    <Column
      gap={0}
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      style={[styles.hero, second && styles.second]}
    >
      <Text kind="detail" colour="heroMuted">
        {label}
      </Text>
      <Text kind={second ? 'figure' : 'hero'} colour="onHero">
        {figure}
      </Text>
    </Column>
  );
}

/** A bar filled to a share, which the text beside it also gives. */
export function Meter({ part, whole, onHero }: { part: number; whole: number; onHero?: boolean }) {
  const { accent, track, heroTrack } = usePalette();
  const percent = whole > 0 ? Math.min(100, (part / whole) * 100) : 0;
  return (
    <View style={[styles.meter, { backgroundColor: onHero ? heroTrack : track }]}>
      <View style={[styles.meter, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, gap: 2, paddingLeft: 12, paddingRight: 4, justifyContent: 'space-between' },
  meter: { height: 8, borderRadius: 4 },
  hero: { maxWidth: '100%' },
  second: { alignItems: 'flex-end' },
});
