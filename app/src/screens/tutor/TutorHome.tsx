import { placeName, type Booking, type TutorProfile } from '@chalkhour/contract';
import { useState } from 'react';
import {
  Banner,
  Card,
  Chevron,
  EmptyState,
  Icon,
  LessonRow,
  ListRow,
  Loaded,
  Person,
  RowGroup,
  Section,
  Stats,
  Tap,
  TextButton,
  useLessonTitle,
} from '@/components';
import { dayOf, relativeTime } from '@/lib/time';
import { capitalised, dotted } from '@/lib/words';
import { openTab, useStack } from '@/navigation/routes';
import { useToday } from '@/store/today';
import { useRead } from '@/store/useRead';
import { HomeScreen } from '../common/HomeScreen';
import { WriteNoteButton } from '../common/lesson/LessonNote';
import { Marking } from '../common/lesson/Marking';

export function TutorHome() {
  const today = useToday();
  const upcoming = useRead('listBookings', { when: 'upcoming' });
  const unfinished = useRead('listBookings', { when: 'unfinished' });
  const profile = useRead('getTutorProfile', {});
  const week = useRead('getWeek', {});
  const [shown, setShown] = useState(3);

  const toFinish = unfinished.data?.items ?? [];
  const more = !!unfinished.data?.next;
  const live =
    upcoming.data?.items.filter(({ status, actions }) => status !== 'cancelled' && !actions.includes('mark')) ?? [];
  const todays = live.filter(({ start }) => dayOf(start) === today);

  function showMore() {
    setShown(shown + 10);
    if (shown + 10 > toFinish.length) void unfinished.loadMore();
  }

  return (
    <HomeScreen reads={[profile, upcoming, unfinished, week]}>
      {profile.data && <Standing profile={profile.data} />}
      {toFinish.length > 0 && (
        <Section title={`To finish (${toFinish.length}${more ? '+' : ''})`}>
          {toFinish.slice(0, shown).map((lesson) => (
            <Unfinished key={lesson.id} lesson={lesson} />
          ))}
          {(toFinish.length > shown || more) && <TextButton colour="accentText" label="Show more" onPress={showMore} />}
        </Section>
      )}
      <Section title={todays.length > 0 ? 'Today' : 'Next lessons'}>
        {(todays.length > 0 ? todays : live.slice(0, 3)).map((lesson) => (
          <LessonRow key={lesson.id} dated={todays.length === 0} lesson={lesson} />
        ))}
        {live.length === 0 && (
          <Loaded reads={[upcoming]}>
            <EmptyState
              icon="calendar-outline"
              title="Nothing coming up"
              detail="Lessons appear here as families book your hours."
            />
          </Loaded>
        )}
      </Section>
      {week.data && profile.data?.approved && (
        <Section title="This week">
          <Stats
            figures={{
              Lessons: week.data.lessons,
              'Hours free': Math.round(week.data.freeMin / 6) / 10,
              Credits: week.data.credits,
            }}
          />
        </Section>
      )}
    </HomeScreen>
  );
}

/** What stands between the tutor and being booked. */
function Standing({ profile: { status, statusReason, missing } }: { profile: TutorProfile }) {
  const stack = useStack();
  const reason = statusReason ? ` “${statusReason}”` : '';
  if (status === 'suspended')
    return <Banner tone="red" text={`The agency has suspended your account, so families cannot book you.${reason}`} />;
  if (missing.length === 0) return null;

  const step = (name: (typeof missing)[number], todo: string) =>
    missing.includes(name)
      ? { detail: todo }
      : { detail: 'Done', end: <Icon name="checkmark-circle" size={24} colour="accentText" /> };
  return (
    <Section title="Before families can book you">
      {status === 'declined' && <Banner tone="red" text={`The agency has not approved your profile.${reason}`} />}
      <RowGroup>
        <ListRow
          icon="school-outline"
          title="Fill in your profile"
          {...step('profile', 'Subjects, levels, rate and places')}
          onPress={() => stack.navigate('TutorProfile')}
        />
        <ListRow
          icon="time-outline"
          title="Set your hours"
          {...step('availability', 'When you teach each week')}
          onPress={() => openTab('Availability')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Approval by the agency"
          {...step('approval', 'You’ll get a notice once they have looked')}
        />
      </RowGroup>
    </Section>
  );
}

function Unfinished({ lesson }: { lesson: Booking }) {
  const stack = useStack();
  const today = useToday();
  const title = useLessonTitle()(lesson);
  return (
    <Card role="group" aria-label={title}>
      <Tap onPress={() => stack.navigate('Lesson', { id: lesson.id })}>
        <Person
          name={lesson.studentName}
          title={title}
          detail={dotted(capitalised(relativeTime(lesson.start, today)), placeName(lesson.location))}
          end={<Chevron />}
        />
      </Tap>
      {lesson.actions.includes('mark') && <Marking lesson={lesson} />}
      {lesson.actions.includes('writeNote') && <WriteNoteButton lesson={lesson} />}
    </Card>
  );
}
