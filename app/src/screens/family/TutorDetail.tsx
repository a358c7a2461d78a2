import { placeName } from '@chalkhour/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Banner,
  Chips,
  Hint,
  Person,
  RowGroup,
  Screen,
  Section,
  SlotPicker,
  SwitchRow,
  Text,
  useSlots,
  WriteButton,
} from '@/components';
import { dayAndTime, deviceZone, weeklyTime, zoneName } from '@/lib/time';
import { credits, dotted, firstName } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { largeText } from '@/theme';
import { LessonChoice } from './booking/LessonChoice';
import { useBookingChoice } from './booking/useBookingChoice';
import { WaitingList } from './booking/WaitingList';
import { NewChildCard } from './children/NewChildCard';

export function TutorDetail({ route: { params } }: ScreenProps<'Tutor'>) {
  const stack = useStack();
  const { id } = params;
  const read = useRead('getTutor', { id });
  const tutor = read.data;
  const { children, student, chooseStudent, choice, choose } = useBookingChoice(params, tutor);
  const slots = useSlots({ id, durationMin: choice.durationMin, studentId: student?.id }, params);
  const waits = useRead('listWaits', {});
  const [repeatWeekly, setRepeatWeekly] = useState(false);
  const { start } = slots;
  const childOptions = children.data?.items.map((child) => ({ value: child.id, label: firstName(child.name) }));
  const bio = !!tutor?.bio && <Text kind="lead">{tutor.bio}</Text>;
  // On a small phone, or at any length, it would push the free times out of sight.
  const bioLeads = useWindowDimensions().height >= 720 && !largeText && (tutor?.bio.length ?? 0) <= 200;

  const footer = (
    <WriteButton
      label={start ? `Book ${dayAndTime(start)}` : 'Book'}
      whyNot={student ? (student.whyNotBook ?? (!start && 'Pick a time first.')) : 'Link or add a child first.'}
      onPress={() =>
        student &&
        start &&
        stack.navigate('ConfirmBooking', { tutorId: id, studentId: student.id, ...choice, start, repeatWeekly })
      }
    />
  );

  return (
    <Screen title="Tutor" reads={[read, children]} footer={footer}>
      {tutor && (
        <>
          {!!params.lost && !start && <Banner tone="red" text="Slot no longer available. Pick another time." />}
          <Person large name={tutor.name} detail={dotted(tutor.subjects.join(', '), tutor.levels.join(', '))}>
            <Text kind="detail">{tutor.locations.map(placeName).join(', ')}</Text>
            <Text kind="label">{credits(tutor.ratePerHour)} per hour</Text>
          </Person>
          {bioLeads && bio}
          {childOptions?.length === 0 && <NewChildCard first />}
          {!!childOptions?.length && (
            <Chips label="For" options={childOptions} value={student?.id} onChange={chooseStudent} />
          )}
          <LessonChoice tutor={tutor} choice={choice} onChange={choose} />
          <SlotPicker slots={slots} />
          <RowGroup>
            <SwitchRow
              icon="repeat"
              title="Repeat weekly"
              detail={start ? `Keeps ${weeklyTime(start)}` : 'Keeps the same time every week'}
              on={repeatWeekly}
              onChange={setRepeatWeekly}
            />
          </RowGroup>
          {repeatWeekly && tutor.timezone !== deviceZone() && (
            <Hint icon="globe-outline">{`Times are shown on your clock. A weekly slot follows the tutor’s, in ${zoneName(tutor.timezone)}, when the clocks change.`}</Hint>
          )}
          <WaitingList
            tutor={tutor}
            durationMin={choice.durationMin}
            wait={waits.data?.items.find(({ tutorId }) => tutorId === id)}
          />
          {!bioLeads && bio && <Section title={`About ${firstName(tutor.name)}`}>{bio}</Section>}
        </>
      )}
    </Screen>
  );
}
