import type { Booking } from '@chalkhour/contract';
import { Button, Card, NoteWords, OptionCard, Section, Text, WriteFailure } from '@/components';
import { useStack } from '@/navigation/routes';
import { useWrite } from '@/store/useWrite';

export function LessonNote({ lesson }: { lesson: Booking }) {
  const tick = useWrite('tickHomework');
  const note = lesson.note?.status === 'published' ? lesson.note : undefined;
  const canWrite = lesson.actions.includes('writeNote');
  if (!note && !canWrite && lesson.status !== 'held') return null;

  return (
    <Section title="Follow-up note">
      {!note && !canWrite && <Text kind="lead">No note yet. It will appear here, and in your inbox.</Text>}
      {note && (
        <Card look="outline">
          <NoteWords note={note} />
          {lesson.actions.includes('tickHomework') && (
            <OptionCard
              role="checkbox"
              picked={note.homeworkDone}
              onPress={() => tick.send({ id: lesson.id, done: !note.homeworkDone })}
            >
              <Text kind="strong">Homework done</Text>
            </OptionCard>
          )}
          <WriteFailure write={tick} />
        </Card>
      )}
      {canWrite && <WriteNoteButton lesson={lesson} />}
    </Section>
  );
}

export function WriteNoteButton({ lesson: { id, studentId, note } }: { lesson: Booking }) {
  const stack = useStack();
  const published = note?.status === 'published';
  return (
    <Button
      look={published ? 'outline' : 'solid'}
      icon="create-outline"
      label={note?.draft ? 'Finish draft' : published ? 'Edit note' : 'Write note'}
      onPress={() => stack.navigate('NoteEditor', { id, studentId })}
    />
  );
}
