import type { Tutor, Wait } from '@chalkhour/contract';
import { useController } from 'react-hook-form';
import {
  Chips,
  Controlled,
  FormSheet,
  HoursPicker,
  ListRow,
  RowGroup,
  TextButton,
  useSheet,
  WeekdayChips,
  WriteFailure,
  type Closable,
} from '@/components';
import { afterSchool, dayAndMonth, daysAfter, deviceZone, hoursSpan, shortWeekday } from '@/lib/time';
import { dotted, firstName } from '@/lib/words';
import { useMe } from '@/store/session';
import { useToday } from '@/store/today';
import { useRouteForm } from '@/store/useRouteForm';
import { useWrite } from '@/store/useWrite';

interface Props {
  tutor: Tutor;
  durationMin: number;
}

export function WaitingList({ tutor, durationMin, wait }: Props & { wait?: Wait }) {
  const sheet = useSheet();
  if (wait) return <WaitRow wait={wait} />;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title="Tell me when this tutor is free"
          detail="For the days and hours that suit you"
          onPress={() => sheet.open(true)}
        />
      </RowGroup>
      {sheet.shown && <WaitSheet tutor={tutor} durationMin={durationMin} onClose={sheet.close} />}
    </>
  );
}

export function WaitRow({ wait }: { wait: Wait }) {
  const stop = useWrite('deleteWait', { done: 'You’ve left the waiting list' });
  return (
    <>
      <RowGroup>
        <ListRow
          icon="notifications"
          title={`Waiting for ${wait.tutorName}`}
          detail={dotted(
            [...wait.weekdays].sort().map(shortWeekday).join(', '),
            hoursSpan(wait),
            `until ${dayAndMonth(wait.to)}`,
          )}
          end={
            <TextButton
              label="Stop"
              name={`Stop waiting for ${wait.tutorName}`}
              onPress={() => stop.send({ id: wait.id })}
            />
          }
        />
      </RowGroup>
      <WriteFailure write={stop} />
    </>
  );
}

function WaitSheet({ tutor, durationMin, onClose }: Props & Closable) {
  const today = useToday();
  const { timezone } = useMe();
  const inWeeks = (weeks: number) => ({ value: daysAfter(today, weeks * 7), label: `${weeks} weeks` });
  const form = useRouteForm(
    'createWait',
    {
      tutorId: tutor.id,
      weekdays: [],
      ...afterSchool,
      durationMin,
      to: inWeeks(2).value,
      timezone: deviceZone() ?? timezone,
    },
    { done: 'You’re on the waiting list', onDone: onClose },
  );
  const { control } = form;
  const { value: startMin, onChange: setStart } = useController({ control, name: 'startMin' }).field;
  return (
    <FormSheet
      title={`Wait for ${firstName(tutor.name)}`}
      detail="You get one notice when a time like this opens."
      confirm="Tell me"
      form={form}
      onClose={onClose}
    >
      <Controlled control={control} name="weekdays">
        {(field) => <WeekdayChips label="Days" {...field} />}
      </Controlled>
      <Controlled control={control} name="endMin">
        {({ value, onChange, error }) => (
          <HoursPicker
            value={{ startMin, endMin: value }}
            error={error}
            onChange={(hours) => {
              setStart(hours.startMin);
              onChange(hours.endMin);
            }}
          />
        )}
      </Controlled>
      <Controlled control={control} name="to">
        {(field) => <Chips label="Within the next" options={[2, 4, 12].map(inWeeks)} {...field} />}
      </Controlled>
    </FormSheet>
  );
}
