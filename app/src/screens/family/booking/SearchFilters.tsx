import { terms } from '@chalkhour/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  Button,
  Calendar,
  Chips,
  Controlled,
  DurationChips,
  HoursPicker,
  optionsOf,
  PickerField,
  Sheet,
  Split,
  TextButton,
  useSheet,
  type Closable,
} from '@/components';
import { afterSchool, hoursSpan, rangeName, type DayRange, type Hours } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useRead } from '@/store/useRead';

interface Filters {
  subject: string | null;
  level: string | null;
  dates: DayRange | null;
  hours: Hours | null;
  durationMin: number;
}

export const noFilters: Filters = {
  subject: null,
  level: null,
  dates: null,
  hours: null,
  durationMin: terms.usualLessonMin,
};

const anyDates = `Next ${terms.slotPageDays} days`;
const withAny = (names: string[] = []) => [{ value: null, label: 'Any' }, ...optionsOf(names)];

export function SearchFilters({ control }: { control: Control<Filters> }) {
  const catalog = useRead('getCatalog', {}).data;
  const sheet = useSheet<'dates' | 'hours'>();
  const { value: dates, onChange: setDates } = useController({ control, name: 'dates' }).field;
  const { value: hours, onChange: setHours } = useController({ control, name: 'hours' }).field;
  const { value: durationMin, onChange: setDuration } = useController({ control, name: 'durationMin' }).field;
  return (
    <>
      <Controlled control={control} name="subject">
        {(field) => <Chips scroll label="Subject" options={withAny(catalog?.subjects)} {...field} />}
      </Controlled>
      <Controlled control={control} name="level">
        {(field) => <Chips scroll label="Level" options={withAny(catalog?.levels)} {...field} />}
      </Controlled>
      <Split>
        <PickerField
          label="Dates"
          icon="calendar-outline"
          value={dates ? rangeName(dates) : anyDates}
          onPress={() => sheet.open('dates')}
        />
        <PickerField
          label="Time of day"
          icon="time-outline"
          value={dotted(
            hours ? hoursSpan(hours) : 'Any time',
            durationMin !== terms.usualLessonMin && `${durationMin} min`,
          )}
          onPress={() => sheet.open('hours')}
        />
      </Split>
      {sheet.shown === 'dates' && (
        <FilterSheet
          title="Dates"
          detail="Tap the first day, then the last."
          none={anyDates}
          initial={dates}
          onApply={setDates}
          onClose={sheet.close}
        >
          {(value, onChange) => (
            <Calendar daysAhead={terms.bookAheadDays} value={value ?? undefined} onChange={onChange} />
          )}
        </FilterSheet>
      )}
      {sheet.shown === 'hours' && (
        <FilterSheet
          title="Time of day"
          none="Any time"
          initial={hours ?? afterSchool}
          onApply={setHours}
          onClose={sheet.close}
        >
          {(value, onChange) => (
            <>
              <HoursPicker value={value} onChange={onChange} />
              <DurationChips scroll value={durationMin} onChange={setDuration} />
            </>
          )}
        </FilterSheet>
      )}
    </>
  );
}

interface FilterSheetProps<Value> extends Closable {
  title: string;
  detail?: string;
  /** What the filter is called when it is off. */
  none: string;
  initial: Value;
  onApply(value: Value | null): void;
  children(value: Value, onChange: (value: Value) => void): ReactNode;
}

function FilterSheet<Value>({ none, initial, onApply, children, ...sheet }: FilterSheetProps<Value>) {
  const [value, setValue] = useState(initial);
  function apply(chosen: Value | null) {
    onApply(chosen);
    sheet.onClose();
  }
  const footer = (
    <>
      <Button look="main" label="Show tutors" onPress={() => apply(value)} />
      <TextButton label={none} onPress={() => apply(null)} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {children(value, setValue)}
    </Sheet>
  );
}
