import {
  Banner,
  Button,
  Card,
  EmptyState,
  HeroFigure,
  LessonRow,
  Loaded,
  NoteCard,
  Section,
  Spread,
} from '@/components';
import { dayAndTime } from '@/lib/time';
import { firstName } from '@/lib/words';
import { openTab, useStack } from '@/navigation/routes';
import { useMe } from '@/store/session';
import { useRead } from '@/store/useRead';
import { HomeScreen } from '../common/HomeScreen';
import { NoLessons } from '../common/lesson/NoLessons';
import { useMoneyAlerts } from './balance/useMoneyAlerts';
import { QuickTiles } from './home/QuickTiles';

export function FamilyHome() {
  const stack = useStack();
  const me = useMe();
  const wallet = useRead('getWallet', {});
  const upcoming = useRead('listBookings', { when: 'upcoming' });
  const noted = useRead('listBookings', { when: 'noted' });
  const proposed = useRead('listBookings', { when: 'proposed' });
  const suggestions = useRead('listSuggestions', {});
  const children = useRead('listChildren', me.role === 'parent' ? {} : null);
  const money = useMoneyAlerts();

  const next = upcoming.data?.items.filter(({ status }) => status !== 'cancelled').slice(0, 2);
  const latestNote = noted.data?.items[0];

  return (
    <HomeScreen reads={[wallet, upcoming, noted, proposed, suggestions, children, ...money.reads]}>
      {proposed.data?.items.map(({ id, tutorName, subject, start }) => (
        <Banner
          key={id}
          text={`${firstName(tutorName)} asks to move ${subject} on ${dayAndTime(start)}`}
          action={{ label: 'Review', onPress: () => stack.navigate('Lesson', { id }) }}
        />
      ))}
      {money.alerts}

      {wallet.data && (
        <Card look="hero" onPress={() => openTab('Balance')}>
          <Spread>
            <HeroFigure label="Available credits" figure={wallet.data.available} />
            <HeroFigure second label="Held" figure={wallet.data.held} />
          </Spread>
        </Card>
      )}

      <QuickTiles suggestion={suggestions.data?.items[0]} />

      <Section title="Next lessons">
        {next?.map((lesson) => (
          <LessonRow key={lesson.id} dated lesson={lesson} />
        ))}
        {children.data?.items.length === 0 ? (
          <EmptyState icon="people-outline" title="Link your first child" detail="Then you can find them a tutor.">
            <Button label="Link or add a child" onPress={() => openTab('Children')} />
          </EmptyState>
        ) : (
          <Loaded reads={[upcoming]}>{next?.length === 0 && <NoLessons />}</Loaded>
        )}
      </Section>

      {latestNote && (
        <Section title="Latest note">
          <NoteCard lesson={latestNote} />
        </Section>
      )}
    </HomeScreen>
  );
}
