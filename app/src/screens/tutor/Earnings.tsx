import { counted } from '@chalkhour/contract';
import { useState } from 'react';
import {
  BarChart,
  Card,
  EmptyState,
  HeroFigure,
  Hint,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Spread,
  Text,
} from '@/components';
import { monthName } from '@/lib/time';
import { dotted } from '@/lib/words';
import { useRead } from '@/store/useRead';

export function Earnings() {
  const earnings = useRead('listEarnings', {});
  const [chosen, choose] = useState<string>();
  const months = earnings.data?.items ?? [];
  const shown = months.find(({ month }) => month === chosen) ?? months.at(-1);
  const worked = months.filter(({ lessons, refunds }) => lessons > 0 || refunds > 0).reverse();
  return (
    <Screen title="Earnings" subtitle="Credits charged for your lessons" reads={[earnings]}>
      {shown && (
        <Card look="hero">
          <Spread>
            <HeroFigure label={`Credits in ${monthName(shown.month)}`} figure={shown.credits} />
            <HeroFigure second label="Lessons" figure={shown.lessons} />
          </Spread>
        </Card>
      )}
      {shown && worked.length > 0 ? (
        <>
          <Card>
            <BarChart label="Earnings by month" months={months.slice(-6)} chosen={shown.month} onChoose={choose} />
          </Card>
          <Section title="By month">
            <RowGroup>
              {worked.map(({ month, credits, lessons, refunds }) => (
                <ListRow
                  key={month}
                  title={monthName(month)}
                  detail={dotted(counted(lessons, 'lesson'), refunds > 0 && counted(refunds, 'refund'))}
                  end={<Text kind="name">{credits}</Text>}
                />
              ))}
            </RowGroup>
          </Section>
          <Hint>
            No-shows and late cancellations count, and refunds are taken off. The agency pays you from these same
            figures.
          </Hint>
        </>
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title="Nothing earned yet"
          detail="A lesson counts once you have marked it."
        />
      )}
    </Screen>
  );
}
