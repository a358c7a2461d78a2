import type { Booking } from '@chalkhour/contract';
import {
  Card,
  Hint,
  Person,
  Screen,
  SlotPicker,
  StaleBanner,
  useLessonTitle,
  useSlots,
  WriteButton,
} from '@/components';
import { dayAndTime, dayOf, weeklyTime } from '@/lib/time';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useWrite } from '@/store/useWrite';

const ways = {
  move: {
    title: 'Move Lesson',
    label: (start: string) => `Move to ${dayAndTime(start)}`,
    hint: 'Moving is free. The same credits stay held.',
  },
  propose: {
    title: 'Propose a Time',
    label: (start: string) => `Propose ${dayAndTime(start)}`,
    hint: 'The lesson keeps its time until the family accepts.',
  },
  changeSeries: {
    title: 'Change Weekly Time',
    label: (start: string) => `Review ${weeklyTime(start)}`,
    hint: 'Pick the first lesson at the new time. It replaces this lesson and the weeks after it.',
  },
};

export function MoveLesson({ route: { params } }: ScreenProps<'MoveLesson'>) {
  const lesson = useRead('getBooking', { id: params.id });
  const how = Object.hasOwn(ways, params.how) ? params.how : 'move';
  return lesson.data ? <NewTime lesson={lesson.data} how={how} /> : <Screen title={ways[how].title} reads={[lesson]} />;
}

function NewTime({ lesson, how }: { lesson: Booking; how: keyof typeof ways }) {
  const stack = useStack();
  const title = useLessonTitle()(lesson);
  const { id, tutorId, studentId, seriesId, durationMin } = lesson;
  const slots = useSlots({ id: tutorId, durationMin, studentId, moving: id }, { day: dayOf(lesson.start) });
  const write = useWrite(how === 'propose' ? 'proposeTime' : 'moveBooking', {
    done: how === 'propose' ? 'New time proposed' : 'Lesson moved',
    onDone: () => stack.goBack(),
  });
  const start = slots.start === lesson.start ? undefined : slots.start;

  function confirm() {
    if (write.unanswered) write.retry();
    else if (how === 'changeSeries' && seriesId)
      stack.navigate('ConfirmSeries', { id: seriesId, from: lesson.start, start });
    else if (start) write.send({ id, start });
  }

  return (
    <Screen
      title={ways[how].title}
      footer={
        <WriteButton
          label={start ? ways[how].label(start) : 'Pick a new time'}
          incomplete={!start}
          write={write}
          onPress={confirm}
        />
      }
    >
      <StaleBanner reads={[slots.read]} />
      <Card>
        <Person
          name={how === 'propose' ? lesson.studentName : lesson.tutorName}
          title={title}
          detail={`Now ${dayAndTime(lesson.start)} · ${durationMin}\u00A0min`}
        />
      </Card>
      <Hint>{ways[how].hint}</Hint>
      <SlotPicker slots={slots} />
    </Screen>
  );
}
