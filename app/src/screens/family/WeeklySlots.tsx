import { placeName, type Series } from '@chalkhour/contract';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Person,
  Row,
  Screen,
  Section,
  Split,
  Text,
  useLessonTitle,
  useSheet,
} from '@/components';
import { weeklyTime } from '@/lib/time';
import { credits, dotted } from '@/lib/words';
import { openTab, useStack } from '@/navigation/routes';
import { useRead } from '@/store/useRead';
import { EndSeriesSheet } from '../common/lesson/EndSeriesSheet';
import { SkippedWeeks } from './booking/SkippedWeeks';
import { WaitRow } from './booking/WaitingList';

const stateWords: Record<Series['state'], string> = {
  active: 'Active',
  ended: 'Ended',
  missed: 'Paused: two weeks missed',
  linked: 'Waiting for a parent',
};

export function WeeklySlots() {
  const stack = useStack();
  const series = useRead('listSeries', {});
  const waits = useRead('listWaits', {});
  return (
    <Screen title="Weekly Slots" reads={[series, waits]}>
      {series.data?.items.map((each) => (
        <SeriesCard key={each.id} series={each} />
      ))}
      {series.data?.items.some(({ skippable }) => skippable) && (
        <Button
          look="outline"
          icon="airplane-outline"
          label="Take a break"
          onPress={() => stack.navigate('TakeBreak')}
        />
      )}
      {series.data?.items.length === 0 && (
        <EmptyState
          icon="repeat"
          title="No weekly slots"
          detail="Turn on “Repeat weekly” as you book, and that time is kept for you every week."
        >
          <Button label="Find a tutor" onPress={() => openTab('FindTutor')} />
        </EmptyState>
      )}
      {!!waits.data?.items.length && (
        <Section title="Waiting lists">
          {waits.data.items.map((wait) => (
            <WaitRow key={wait.id} wait={wait} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function SeriesCard({ series }: { series: Series }) {
  const stack = useStack();
  const sheet = useSheet();
  const title = useLessonTitle()(series);
  const { id, actions } = series;
  return (
    <Card>
      <Person
        name={series.tutorName}
        title={weeklyTime(series.nextStart)}
        detail={dotted(title, series.tutorName, placeName(series.location))}
      />
      <Row wrap gap={8}>
        <Badge tone={series.active ? 'green' : 'amber'} label={stateWords[series.state]} />
        <Text kind="detail">{dotted(`${series.durationMin} min`, `${credits(series.costCredits)} a week`)}</Text>
      </Row>
      <SkippedWeeks series={series} />
      {actions.length > 0 && (
        <Split>
          {actions.includes('resume') && (
            <Button label="Resume" onPress={() => stack.navigate('ConfirmSeries', { id })} />
          )}
          {actions.includes('end') && <Button look="outline" label="End series" onPress={() => sheet.open(true)} />}
        </Split>
      )}
      {sheet.shown && <EndSeriesSheet id={id} onClose={sheet.close} />}
    </Card>
  );
}
