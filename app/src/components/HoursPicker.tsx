import { terms } from '@chalkhour/contract';
import { useState } from 'react';
import { clockTime, hourName, type Hours } from '@/lib/time';
import { largeText } from '@/theme';
import { Chip, Segmented } from './Chips';
import type { ControlProps } from './Field';
import { Column, Grid } from './Layout';
import { Labelled } from './Section';

const dayMin = 24 * 60;
const quarters = Array.from({ length: 60 / terms.slotStepMin }, (_, index) => index * terms.slotStepMin);

/** Picks a start and an end within one day. Moving one past the other takes the other along. */
export function HoursPicker({ value, error, onChange }: ControlProps<Hours>) {
  const [edge, setEdge] = useState<keyof Hours>('startMin');
  const { startMin, endMin } = value;
  const hour = Math.floor(value[edge] / 60);
  const minute = value[edge] % 60;
  const hours = Array.from({ length: 24 }, (_, index) => (edge === 'startMin' ? index : index + 1));

  function set(to: number) {
    if (edge === 'startMin') onChange({ startMin: to, endMin: endMin > to ? endMin : Math.min(dayMin, to + 60) });
    else onChange({ startMin: startMin < to ? startMin : Math.max(0, to - 60), endMin: to });
  }

  return (
    <Column>
      <Segmented
        label="Time to set"
        value={edge}
        onChange={setEdge}
        options={[
          { value: 'startMin', label: `From ${clockTime(startMin)}` },
          { value: 'endMin', label: `Until ${clockTime(endMin)}` },
        ]}
      />
      <Grid columns={largeText ? 4 : 6} gap={3} role="radiogroup" aria-label="Hour">
        {hours.map((each) => (
          <Chip
            key={each}
            shape="cell"
            label={hourName(each)}
            chosen={each === hour}
            onPress={() => set(Math.min(dayMin, each * 60 + minute))}
          />
        ))}
      </Grid>
      <Grid columns={quarters.length} gap={3} role="radiogroup" aria-label="Minutes">
        {quarters.map((each) => (
          <Chip
            key={each}
            shape="cell"
            label={`:${String(each).padStart(2, '0')}`}
            chosen={each === minute}
            disabled={hour * 60 + each > dayMin}
            onPress={() => set(hour * 60 + each)}
          />
        ))}
      </Grid>
      {!!error && <Labelled error={error} />}
    </Column>
  );
}
