import { limits, type Booking } from '@chalkhour/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Field, NoteWords, Screen, Section, Text, useLessonTitle, WriteButton } from '@/components';
import { shortDay } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useStack, type ScreenProps } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { useRouteForm } from '@/store/useRouteForm';
import { draftOnDevice, useDraft } from './note/useDraft';

const title = 'Follow-up Note';

export function NoteEditor({ route }: ScreenProps<'NoteEditor'>) {
  const { id, studentId } = route.params;
  const read = useRead('getBooking', { id });
  const noted = useRead('listBookings', { when: 'noted', studentId });
  const lesson = read.data;
  if (!lesson) return <Screen title={title} reads={[read]} />;
  const last = noted.data?.items.find((other) => other.studentId === lesson.studentId && other.start < lesson.start);
  return <Editor lesson={lesson} last={last} />;
}

function Editor({ lesson, last }: { lesson: Booking; last?: Booking }) {
  const stack = useStack();
  const { id, note } = lesson;
  const subtitle = dotted(useLessonTitle()(lesson), shortDay(lesson.start));
  const onServer = { text: (note?.draft ?? note)?.text ?? '', homework: (note?.draft ?? note)?.homework ?? '' };
  const [unsent] = useState(() => draftOnDevice(id).read());

  const { control, write, submit } = useRouteForm(
    'saveNote',
    { id, ...(unsent ?? onServer), status: 'published' },
    {
      done: 'Note published',
      onDone() {
        draftOnDevice(id).remove();
        stack.goBack();
      },
    },
  );
  const [text, homework = ''] = useWatch({ control, name: ['text', 'homework'] });
  const draft = useDraft(id, { text, homework }, onServer);
  const counter = (typed: string, most: number) =>
    `${typed.length.toLocaleString('en')} of ${most.toLocaleString('en')} characters`;

  const footer = (
    <>
      <Text kind="detail" centred>
        {draft.standing}
      </Text>
      <WriteButton
        label={note?.status === 'published' ? 'Publish changes' : 'Publish note'}
        write={write}
        onPress={() => void draft.settle().then(submit)}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <Field control={control} name="text" label="How the lesson went" hint={counter(text, limits.note)} lines={7} />
      <Field control={control} name="homework" label="Homework" hint={counter(homework, limits.homework)} lines={3} />
      {last?.note && (
        <Section title={`Last note, ${shortDay(last.start)}`}>
          <Card>
            <NoteWords note={last.note} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
