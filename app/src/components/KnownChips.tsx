import { terms } from '@chalkhour/contract';
import { useWindowDimensions } from 'react-native';
import { shortWeekday, weekdays } from '@/lib/time';
import { useRead } from '@/store/useRead';
import { largeText } from '@/theme';
import { Chips, MultiChips, optionsOf } from './Chips';
import type { ControlProps } from './Field';
import { Loaded } from './ReadStates';

export function LevelChips(field: ControlProps<string | undefined>) {
  const catalog = useRead('getCatalog', {});
  return (
    <Loaded reads={[catalog]} rows={1}>
      <Chips label="Level" options={optionsOf(catalog.data?.levels ?? [])} {...field} />
    </Loaded>
  );
}

export function WeekdayChips({ except, ...field }: ControlProps<number[]> & { label: string; except?: number }) {
  const offered = weekdays.filter((weekday) => weekday !== except);
  const fitInOneLine = useWindowDimensions().width >= 370 && !largeText;
  return (
    <MultiChips columns={fitInOneLine ? offered.length : 4} options={optionsOf(offered, shortWeekday)} {...field} />
  );
}

const { shortestLessonMin, longestLessonMin, slotStepMin } = terms;
const durations = Array.from(
  { length: (longestLessonMin - shortestLessonMin) / slotStepMin + 1 },
  (_, index) => shortestLessonMin + index * slotStepMin,
);

export function DurationChips(props: {
  scroll?: boolean;
  hint?: string;
  value: number;
  onChange(minutes: number): void;
}) {
  return <Chips label="Lesson length" options={optionsOf(durations, (minutes) => `${minutes} min`)} {...props} />;
}
