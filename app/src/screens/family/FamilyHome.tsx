import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  HeroFigure,
  Icon,
  LessonRow,
  NoteCard,
  Section,
  Split,
  Spread,
  Text,
  type IconName,
} from '@/components';
import { dayAndTime, weekdayOf } from '@/lib/time';
import { firstName } from '@/lib/words';
import { openTab, useStack } from '@/navigation/routes';
import { hasOwnWallet, useMe } from '@/store/session';
import { useRead } from '@/store/useRead';
import { HomeScreen } from '../common/HomeScreen';
import { NoLessons } from '../common/Schedule';
import { useMoneyAlerts } from './balance/useMoneyAlerts';
import { againParams } from './ConfirmBooking';

export function FamilyHome() {
  const stack = useStack();
  const me = useMe();
  const wallet = useRead('getWallet', {});
  const upcoming = useRead('listBookings', { when: 'upcoming' });
  const noted = useRead('listBookings', { when: 'noted' });
  const proposed = useRead('listBookings', { when: 'proposed' });
  const series = useRead('listSeries', {});
  const suggestions = useRead('listSuggestions', {});
  const children = useRead('listChildren', me.role === 'parent' ? {} : null);
  const money = useMoneyAlerts();

  const next = upcoming.data?.items.filter(({ status }) => status !== 'cancelled').slice(0, 2);
  const latestNote = noted.data?.items[0];
  const suggestion = suggestions.data?.items[0];

  return (
    <HomeScreen reads={[wallet, upcoming, noted, proposed, series, suggestions, children, ...money.reads]}>
      {proposed.data?.items.map(({ id, tutorName, subject, start }) => (
        <Banner
          key={id}
          text={`${firstName(tutorName)} asks to move ${subject} on ${dayAndTime(start)}`}
          action={{ label: 'Review', onPress: () => stack.navigate('Lesson', { id }) }}
        />
      ))}
      {series.data?.items
        .filter(({ actions }) => actions.includes('resume'))
        .map(({ id, subject, nextStart }) => (
          <Banner
            key={id}
            text={`Weekly ${subject} on ${weekdayOf(nextStart)}s has stopped`}
            action={{ label: 'Resume', onPress: () => stack.navigate('ConfirmSeries', { id }) }}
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

      <Split>
        {suggestion && (
          <Tile
            icon="repeat"
            label="Book again"
            onPress={() => stack.navigate('ConfirmBooking', againParams(suggestion))}
          />
        )}
        {!suggestion && me.schedulingMode === 'self' && (
          <Tile icon="link" label="Link parent" onPress={() => stack.navigate('Settings')} />
        )}
        {hasOwnWallet(me) && <Tile icon="add-circle-outline" label="Top up" onPress={() => stack.navigate('TopUp')} />}
        <Tile icon="document-text-outline" label="Notes" onPress={() => stack.navigate('Notes')} />
      </Split>

      <Section title="Next lessons">
        {next?.map((lesson) => (
          <LessonRow key={lesson.id} dated lesson={lesson} />
        ))}
        {children.data?.items.length === 0 ? (
          <EmptyState icon="people-outline" title="Link your first child" detail="Then you can find them a tutor.">
            <Button label="Link or add a child" onPress={() => openTab('Children')} />
          </EmptyState>
        ) : (
          next?.length === 0 && <NoLessons />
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

function Tile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} />
      <Text kind="label" centred>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 12 },
});
