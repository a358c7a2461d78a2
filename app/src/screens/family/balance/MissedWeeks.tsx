import type { MissedWeek } from '@chalkhour/contract';
import { Card, Person, Section, useLessonTitle, WriteButton } from '@/components';
import { dayAndTime } from '@/lib/time';
import { credits, dotted } from '@/lib/words';
import { useWrite } from '@/store/useWrite';

export function MissedWeeks({ weeks }: { weeks: MissedWeek[] }) {
  return (
    <Section title="Missed weeks still free">
      {weeks.map((week) => (
        <Week key={week.seriesId + week.date} week={week} />
      ))}
    </Section>
  );
}

function Week({ week }: { week: MissedWeek }) {
  const title = useLessonTitle()(week);
  const book = useWrite('bookMissedWeek', { done: 'Lesson booked' });
  return (
    <Card>
      <Person name={week.tutorName} title={dayAndTime(week.start)} detail={dotted(title, week.tutorName)} />
      <WriteButton
        look="solid"
        label={`Book for ${credits(week.costCredits)}`}
        write={book}
        onPress={() => book.send({ id: week.seriesId, date: week.date, expectedCost: week.costCredits })}
      />
    </Card>
  );
}
