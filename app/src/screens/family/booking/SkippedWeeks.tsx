import type { Series } from '@chalkhour/contract';
import { Column, Spread, Text, TextButton, WriteFailure } from '@/components';
import { shortDay } from '@/lib/time';
import { credits } from '@/lib/words';
import { useWrite } from '@/store/useWrite';

export function SkippedWeeks({ series: { id, skippedWeeks, skippable } }: { series: Series }) {
  const restore = useWrite('restoreWeek', { done: 'That week is back on' });
  if (skippedWeeks.length === 0) return null;
  return (
    <Column gap={0}>
      <Text kind="label">Skipped weeks</Text>
      {skippedWeeks.map(({ date, start, costCredits }) => {
        const label = costCredits ? `Book for ${credits(costCredits)}` : 'Bring back';
        return (
          <Spread key={date}>
            <Text>{shortDay(start)}</Text>
            {skippable && (
              <TextButton
                colour="accentText"
                label={label}
                name={`${label}: ${shortDay(start)}`}
                disabled={restore.busy}
                onPress={() => restore.send({ id, date, expectedCost: costCredits })}
              />
            )}
          </Spread>
        );
      })}
      <WriteFailure write={restore} />
    </Column>
  );
}
