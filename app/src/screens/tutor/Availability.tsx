import { counted, type Availability as Offered } from '@chalkhour/contract';
import {
  Chips,
  IconButton,
  ListRow,
  optionsOf,
  RowGroup,
  Screen,
  Section,
  Text,
  useSheet,
  WriteFailure,
} from '@/components';
import { daysAfter, hoursSpan, rangeName, shortDay, toRanges, zoneName } from '@/lib/time';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';
import { BlockDatesSheet, ExtraHoursSheet } from './availability/DateSheets';
import { LessonsOutside } from './availability/LessonsOutside';
import { Week } from './availability/Week';

interface Props {
  offered: Offered;
}

export function Availability() {
  const read = useRead('getAvailability', {});
  const offered = read.data;
  return (
    <Screen
      title="Availability"
      subtitle={offered ? `Times in ${zoneName(offered.timezone)}` : 'When families can book you'}
      reads={[read]}
    >
      {offered && (
        <>
          <LessonsOutside lessons={offered.lessonsOutside} />
          <Week offered={offered} />
          <DaysOff offered={offered} />
          <Extras offered={offered} />
          <Rules offered={offered} />
        </>
      )}
    </Screen>
  );
}

function DaysOff({ offered }: Props) {
  const today = useToday();
  const sheet = useSheet();
  const save = useWrite('saveAvailability', { done: 'Dates unblocked' });
  const blocked = offered.blockedDates.filter((day) => day >= daysAfter(today, -1));
  return (
    <Section title="Days off" action={{ label: 'Block dates', onPress: () => sheet.open(true) }}>
      {blocked.length === 0 && <Text kind="lead">Block a holiday or a single day, and nobody can book it.</Text>}
      <RowGroup>
        {toRanges(blocked).map((range) => (
          <Removable
            key={range.from}
            title={rangeName(range)}
            onRemove={() => save.send({ blockedDates: blocked.filter((day) => day < range.from || day > range.to) })}
          />
        ))}
      </RowGroup>
      <WriteFailure write={save} />
      {sheet.shown && <BlockDatesSheet blocked={blocked} onClose={sheet.close} />}
    </Section>
  );
}

function Extras({ offered }: Props) {
  const today = useToday();
  const sheet = useSheet();
  const save = useWrite('saveAvailability', { done: 'Extra hours removed' });
  const extras = offered.extraHours
    .filter(({ date }) => date >= daysAfter(today, -1))
    .sort((a, b) => a.date.localeCompare(b.date));
  return (
    <Section title="Extra hours" action={{ label: 'Add hours', onPress: () => sheet.open(true) }}>
      {extras.length === 0 && <Text kind="lead">Open more time on one date, without changing your week.</Text>}
      <RowGroup>
        {extras.map((extra, index) => (
          <Removable
            key={index}
            title={`${shortDay(extra.date)}, ${hoursSpan(extra)}`}
            onRemove={() => save.send({ extraHours: extras.filter((other) => other !== extra) })}
          />
        ))}
      </RowGroup>
      <WriteFailure write={save} />
      {sheet.shown && <ExtraHoursSheet extras={extras} onClose={sheet.close} />}
    </Section>
  );
}

function Removable({ title, onRemove }: { title: string; onRemove(): void }) {
  return (
    <ListRow title={title} end={<IconButton label={`Remove ${title}`} icon="trash-outline" onPress={onRemove} />} />
  );
}

const amounts = (usual: number[], present: number, name: (amount: number) => string) =>
  optionsOf([...new Set([0, ...usual, present])], (amount) => (amount ? name(amount) : 'None'));

function Rules({ offered }: Props) {
  const notice = useWrite('saveAvailability', { done: 'Minimum notice saved' });
  const gap = useWrite('saveAvailability', { done: 'Gap saved' });
  return (
    <Section title="Booking rules">
      <Chips
        label="Minimum notice"
        options={amounts([2, 6, 12, 24, 48], offered.minNoticeHours, (hours) => counted(hours, 'hour'))}
        value={offered.minNoticeHours}
        onChange={(minNoticeHours) => notice.send({ minNoticeHours })}
      />
      <WriteFailure write={notice} />
      <Chips
        label="Gap between lessons"
        options={amounts([15, 30, 60], offered.gapMin, (minutes) => `${minutes} min`)}
        value={offered.gapMin}
        onChange={(gapMin) => gap.send({ gapMin })}
      />
      <WriteFailure write={gap} />
    </Section>
  );
}
