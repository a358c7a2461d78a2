import { terms, type Input } from '@chalkhour/contract';
import { useState } from 'react';
import { dayOf, daysAfter, daysIn, deviceZone, rangeName, shortDay, time } from '@/lib/time';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { largeText } from '@/theme';
import { Banner } from './Banner';
import { Chip } from './Chips';
import { DayStrip } from './DayStrip';
import { Column, Grid } from './Layout';
import { Pager } from './Pager';
import { Loaded } from './ReadStates';

type Wanted = Pick<Input<'listSlots'>, 'id' | 'durationMin' | 'studentId' | 'moving'>;

interface Opening {
  from?: string;
  day?: string;
  start?: string;
}

const pageDays = terms.slotPageDays;

/** A tutor's free times, a fortnight at a time, and the one that is picked for as long as it stays free. */
export function useSlots(wanted: Wanted, opening: Opening) {
  const today = useToday();
  const [picked, pick] = useState(opening.start);
  const [pickedDay, pickDay] = useState(opening.start ? dayOf(opening.start) : opening.day);
  const [pageStart, setPageStart] = useState(() => {
    const from = opening.from ?? today;
    return pickedDay && pickedDay >= daysAfter(from, pageDays) ? daysAfter(pickedDay, -3) : from;
  });

  const from = pageStart > today ? pageStart : today;
  const range = { from, to: daysAfter(from, pageDays - 1) };
  const read = useRead('listSlots', { ...wanted, ...range, timezone: deviceZone() });
  const starts = read.data?.items ?? [];
  const startDays = starts.map(dayOf);
  const day = pickedDay && pickedDay >= from && pickedDay <= range.to ? pickedDay : (startDays[0] ?? from);
  const times = starts.filter((_, index) => startDays[index] === day);

  return {
    read,
    range,
    free: new Set(startDays),
    day,
    times,
    start: times.find((start) => picked && Date.parse(start) === Date.parse(picked)),
    pick,
    pickDay,
    earlier: from > today && (() => setPageStart(daysAfter(from, -pageDays))),
    later: range.to < daysAfter(today, terms.bookAheadDays) && (() => setPageStart(daysAfter(from, pageDays))),
  };
}

export function SlotPicker({ slots }: { slots: ReturnType<typeof useSlots> }) {
  const { range, free, day, times, later } = slots;
  const nextFree = [...free].find((other) => other > day) ?? [...free][0];
  const onward = nextFree
    ? { label: `See ${shortDay(nextFree)}`, onPress: () => slots.pickDay(nextFree) }
    : later && { label: 'Look later', onPress: later };
  return (
    <Column>
      <Column gap={0}>
        <Pager title={rangeName(range)} unit="dates" onEarlier={slots.earlier} onLater={later} />
        <DayStrip days={daysIn(range)} free={free} chosen={day} onChoose={slots.pickDay} />
      </Column>
      <Loaded reads={[slots.read]} rows={1}>
        {times.length === 0 ? (
          <Banner
            tone="plain"
            text={`No free times on ${nextFree ? 'this day' : 'these dates'}`}
            action={onward || undefined}
          />
        ) : (
          <Grid columns={largeText ? 3 : 4} role="radiogroup" aria-label="Start time">
            {times.map((start) => (
              <Chip
                key={start}
                shape="cell"
                label={time(start)}
                chosen={start === slots.start}
                onPress={() => slots.pick(start)}
              />
            ))}
          </Grid>
        )}
      </Loaded>
    </Column>
  );
}
