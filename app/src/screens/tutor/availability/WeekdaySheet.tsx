import type { Availability, Block } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Chips,
  HoursPicker,
  Sheet,
  Spread,
  Text,
  TextButton,
  WeekdayChips,
  WriteButton,
  type Closable,
} from '@/components';
import { afterSchool, hoursSpan, weekdayName, type Hours } from '@/lib/time';
import { useSaveHours } from './useSaveHours';

interface Props extends Closable {
  offered: Availability;
  weekday: number;
}

export const blocksOn = (weekday: number, blocks: Block[]) =>
  blocks.filter((block) => block.weekday === weekday).sort((a, b) => a.startMin - b.startMin);

/** Two hours, starting an hour after the day's last, or in the morning when the evening is full. */
function hoursAfter(spans: Hours[]): Hours {
  if (spans.length === 0) return afterSchool;
  const latest = Math.max(...spans.map(({ endMin }) => endMin));
  const startMin = latest <= 18 * 60 ? latest + 60 : 9 * 60;
  return { startMin, endMin: startMin + 120 };
}

export function WeekdaySheet({ offered: { blocks }, weekday, onClose }: Props) {
  const save = useSaveHours(onClose);
  const own = blocksOn(weekday, blocks);
  const [spans, setSpans] = useState<Hours[]>(own.length > 0 ? own : [afterSchool]);
  const [index, setIndex] = useState(0);
  const [copyTo, setCopyTo] = useState<number[]>([]);
  const span = spans[index];

  function replaceSpans(next: Hours[]) {
    setSpans(next);
    setIndex(next.length - 1);
  }

  function submit() {
    const days = [weekday, ...copyTo];
    const kept = blocks.filter((block) => !days.includes(block.weekday));
    save.send({ blocks: [...kept, ...days.flatMap((day) => spans.map((hours) => ({ ...hours, weekday: day })))] });
  }

  return (
    <Sheet
      title={`${weekdayName(weekday)}s`}
      footer={<WriteButton label="Save hours" write={save} onPress={submit} />}
      onClose={onClose}
    >
      {spans.length > 1 && (
        <Chips
          unlabelled
          label="Hours to edit"
          options={spans.map((hours, value) => ({ value, label: hoursSpan(hours) }))}
          value={index}
          onChange={setIndex}
        />
      )}
      {span ? (
        <HoursPicker
          key={index}
          value={span}
          onChange={(hours) => setSpans(spans.map((old, at) => (at === index ? hours : old)))}
        />
      ) : (
        <Text kind="lead">Not teaching on this day.</Text>
      )}
      <Spread>
        <TextButton
          colour="accentText"
          label={span ? 'Add more hours' : 'Add hours'}
          onPress={() => replaceSpans([...spans, hoursAfter(spans)])}
        />
        {span && (
          <TextButton
            colour="red"
            label="Remove these"
            onPress={() => replaceSpans(spans.filter((_, at) => at !== index))}
          />
        )}
      </Spread>
      <WeekdayChips label="Copy to other days" except={weekday} value={copyTo} onChange={setCopyTo} />
    </Sheet>
  );
}
