import type { Booking, Note } from '@chalkhour/contract';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { shortDay } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useStack } from '@/navigation/routes';
import { Badge } from './Badge';
import { Card } from './Card';
import { Column, Row, Spread } from './Layout';
import { useLessonTitle } from './LessonRow';
import { LinkedText } from './LinkedText';
import { Text } from './Text';

/** The start of a lesson's note, which opens the lesson. */
export function NoteCard({ lesson }: { lesson: Booking }) {
  const stack = useStack();
  const title = useLessonTitle()(lesson);
  const { note } = lesson;
  return (
    <Card onPress={() => stack.push('Lesson', { id: lesson.id })} style={styles.card}>
      <Column gap={1}>
        <Text kind="name">{title}</Text>
        <Text kind="detail">{dotted(lesson.tutorName, shortDay(lesson.start))}</Text>
      </Column>
      {!!note?.text && (
        <Text kind="lead" colour="ink" numberOfLines={2}>
          {note.text}
        </Text>
      )}
      {!!note?.homework && (
        <Row>
          {note.homeworkDone ? (
            <Badge tone="green" label="Homework done" />
          ) : (
            <Badge tone="blue" label={`Homework: ${note.homework}`} />
          )}
        </Row>
      )}
    </Card>
  );
}

/** A whole note, with its homework. */
export function NoteWords({ note }: { note: Note }) {
  return (
    <>
      {!!note.text && <LinkedText>{note.text}</LinkedText>}
      {!!note.text && !!note.homework && <Divider />}
      {!!note.homework && (
        <>
          <Spread>
            <Text kind="name">Homework</Text>
            {note.homeworkDone ? <Badge tone="green" label="Done" /> : <Badge tone="blue" label="To do" />}
          </Spread>
          <LinkedText>{note.homework}</LinkedText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
