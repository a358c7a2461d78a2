import { Banner, useLessonTitle } from '@/components';
import { openWebLink } from '@/lib/links';
import { minuteOf, time } from '@/lib/time';
import { useStack } from '@/navigation/routes';
import { useMinute } from '@/store/today';
import { useKnown } from '@/store/useRead';

const leadMin = 15;

/** Lessons that are about to start or under way, each one tap from its meeting. */
export function StartingLessons() {
  const stack = useStack();
  const titleOf = useLessonTitle();
  const now = useMinute();
  const upcoming = useKnown('listBookings', { when: 'upcoming' }).data?.items ?? [];

  return upcoming.map((lesson) => {
    const { id, start, meetingUrl } = lesson;
    const minutesIn = now - minuteOf(new Date(start));
    if (lesson.status === 'cancelled' || minutesIn < -leadMin || minutesIn >= lesson.durationMin) return null;
    return (
      <Banner
        key={id}
        tone="green"
        icon={meetingUrl ? 'videocam' : 'time'}
        text={`${titleOf(lesson)} ${minutesIn < 0 ? 'starts' : 'started'} at ${time(start)}`}
        action={
          meetingUrl
            ? { label: 'Join', onPress: () => openWebLink(meetingUrl) }
            : { label: 'Details', onPress: () => stack.navigate('Lesson', { id }) }
        }
      />
    );
  });
}
