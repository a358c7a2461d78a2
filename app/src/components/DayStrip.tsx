import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { longDay, written } from '@/lib/time';
import { columnWidth, largeText, themed } from '@/theme';
import { Grid, Strip, stripGap } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  days: string[];
  /** The days that get a dot. */
  free: Set<string>;
  chosen: string;
  onChoose(day: string): void;
}

const tileWidth = largeText ? 64 : 50;

export function DayStrip({ days, free, chosen, onChoose }: Props) {
  const styles = useStyles();
  // A mouse cannot drag a strip sideways.
  const narrow = useWindowDimensions().width <= columnWidth;
  const strip = useRef<ScrollView>(null);
  const x = Math.max(0, days.indexOf(chosen) - 2) * (tileWidth + stripGap);
  useEffect(() => {
    strip.current?.scrollTo({ x });
  }, [x]);

  const tiles = days.map((day) => {
    const on = day === chosen;
    const colour = on ? 'page' : free.has(day) ? 'ink' : 'muted';
    return (
      <Tap
        key={day}
        role="radio"
        aria-checked={on}
        aria-label={free.has(day) ? longDay(day) : `${longDay(day)}, no free times`}
        onPress={() => onChoose(day)}
        style={[styles.tile, on && styles.chosen]}
      >
        <Text kind="tiny" colour={colour}>
          {written(day, 'EEE')}
        </Text>
        <Text kind="section" colour={colour}>
          {written(day, 'd')}
        </Text>
        <View style={[styles.dot, free.has(day) && styles.free]} />
      </Tap>
    );
  });

  const group = { role: 'radiogroup', 'aria-label': 'Day', children: tiles } as const;
  if (!narrow) return <Grid columns={7} {...group} />;
  return <Strip ref={strip} onLayout={() => strip.current?.scrollTo({ x, animated: false })} {...group} />;
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    tile: {
      minWidth: tileWidth,
      minHeight: 60,
      paddingVertical: 7,
      borderRadius: 10,
      alignItems: 'center',
      backgroundColor: palette.card,
    },
    chosen: { backgroundColor: palette.ink },
    dot: { width: 6, height: 6, borderRadius: 3 },
    free: { backgroundColor: palette.accent },
  }),
);
