import { counted, terms, type TutorCard } from '@chalkhour/contract';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chevron,
  Column,
  EmptyState,
  Icon,
  ListScreen,
  Person,
  Row,
  Text,
  TextButton,
} from '@/components';
import { dayOf, deviceZone, relativeTime } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';
import { useChildren } from '@/store/useChildren';
import { useRead } from '@/store/useRead';
import { largeText, themed } from '@/theme';
import { noFilters, SearchFilters } from './booking/SearchFilters';

export function FindTutor() {
  const stack = useStack();
  const { control, reset } = useForm({ defaultValues: noFilters });
  const [subject, level, dates, hours, durationMin] = useWatch({
    control,
    name: ['subject', 'level', 'dates', 'hours', 'durationMin'],
  });
  const [withFull, setWithFull] = useState(false);
  const lesson = { subject: subject ?? undefined, level: level ?? undefined };
  const tutors = useRead('searchTutors', {
    ...lesson,
    ...dates,
    ...hours,
    durationMin,
    timezone: deviceZone(),
    include: withFull ? 'full' : undefined,
  });
  const children = useChildren();
  const full = tutors.data?.full ?? 0;

  function open({ id, levels, nextFreeSlot }: TutorCard) {
    stack.navigate('Tutor', {
      id,
      ...lesson,
      suits: children.find((child) => !child.whyNotBook && levels.includes(child.level ?? ''))?.id,
      ...(durationMin !== terms.usualLessonMin && { durationMin }),
      ...(dates && { from: dates.from }),
      ...(nextFreeSlot && { day: dayOf(nextFreeSlot) }),
    });
  }

  return (
    <ListScreen
      title="Find Tutor"
      subtitle={
        tutors.data ? counted(tutors.data.total, 'tutor matches', 'tutors match') : 'By subject, level and time'
      }
      list={tutors}
      gap={12}
      row={(tutor) => <Result tutor={tutor} onPress={() => open(tutor)} />}
      empty={
        <EmptyState icon="search-outline" title="No tutors match; widen filters">
          <Button look="outline" label="Clear filters" onPress={() => reset()} />
        </EmptyState>
      }
      after={
        (withFull || full > 0) && (
          <TextButton
            colour="accentText"
            label={withFull ? 'Hide fully booked tutors' : `Show ${counted(full, 'fully booked tutor')} to wait for`}
            onPress={() => setWithFull(!withFull)}
          />
        )
      }
    >
      <SearchFilters control={control} />
    </ListScreen>
  );
}

function Result({ tutor, onPress }: { tutor: TutorCard; onPress(): void }) {
  const styles = useStyles();
  const today = useToday();
  const colour = tutor.nextFreeSlot ? 'accentText' : 'muted';
  const rate = (
    <Column gap={0} style={!largeText && styles.rate}>
      <Text kind="name">{tutor.ratePerHour}</Text>
      <Text kind="detail">credits/h</Text>
    </Column>
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <Person
        name={tutor.name}
        detail={dotted(tutor.subjects.join(', '), tutor.levels.join(', '))}
        end={!largeText && rate}
      />
      {largeText && rate}
      <Row gap={8} style={styles.next}>
        <Icon name="time-outline" size={17} colour={colour} />
        <Text kind="label" colour={colour} fill>
          {tutor.nextFreeSlot
            ? `Next free: ${relativeTime(tutor.nextFreeSlot, today)}`
            : 'Fully booked: join the waiting list'}
        </Text>
        <Chevron />
      </Row>
    </Card>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: { gap: 10 },
    rate: { alignItems: 'flex-end' },
    next: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 8, backgroundColor: palette.page },
  }),
);
