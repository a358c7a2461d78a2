import { limits, terms, type ExtraHours } from '@chalkhour/contract';
import { useState } from 'react';
import { Calendar, HoursPicker, PickerField, Sheet, WriteButton, type Closable } from '@/components';
import { afterSchool, daysIn, longDay, rangeName, type DayRange } from '@/lib/time';
import { useSaveHours } from './useSaveHours';

export function BlockDatesSheet({ blocked, onClose }: Closable & { blocked: string[] }) {
  const save = useSaveHours(onClose);
  const [range, setRange] = useState<DayRange>();
  const footer = (
    <WriteButton
      label={range ? `Block ${rangeName(range)}` : 'Pick a day'}
      incomplete={!range}
      write={save}
      onPress={() => range && save.send({ blockedDates: [...new Set([...blocked, ...daysIn(range)])] })}
    />
  );
  return (
    <Sheet
      title="Block dates"
      detail="Tap one day, or the first and then the last. No lesson is cancelled."
      footer={footer}
      onClose={onClose}
    >
      <Calendar daysAhead={limits.rangeDays} value={range} onChange={setRange} />
    </Sheet>
  );
}

export function ExtraHoursSheet({ extras, onClose }: Closable & { extras: ExtraHours[] }) {
  const save = useSaveHours(onClose);
  const [date, setDate] = useState<string>();
  const [hours, setHours] = useState(afterSchool);
  return (
    <Sheet
      title="Extra hours"
      detail={date ? undefined : 'Pick the day first.'}
      footer={
        !!date && (
          <WriteButton
            label="Add these hours"
            write={save}
            onPress={() => save.send({ extraHours: [...extras, { date, ...hours }] })}
          />
        )
      }
      onClose={onClose}
    >
      {date ? (
        <>
          <PickerField
            label="Date"
            icon="calendar-outline"
            value={longDay(date)}
            verb="Change"
            onPress={() => setDate(undefined)}
          />
          <HoursPicker value={hours} onChange={setHours} />
        </>
      ) : (
        <Calendar daysAhead={terms.bookAheadDays} onChange={({ from }) => setDate(from)} />
      )}
    </Sheet>
  );
}
