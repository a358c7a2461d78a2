import type { MonthSpend } from '@chalkhour/contract';
import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { BarChart, Card, Column, Row, Section, Split, Text, WriteFailure } from '@/components';
import { download } from '@/lib/download';
import { monthName, written } from '@/lib/time';
import { useMe } from '@/store/session';
import { useWrite } from '@/store/useWrite';

export function Spending({ months }: { months: MonthSpend[] }) {
  const { role } = useMe();
  const [chosen, choose] = useState<string>();
  const statement = useWrite('linkStatement', { minor: true, onDone: ({ url }) => download(url) });
  const shown = months.find(({ month }) => month === chosen) ?? months.at(-1);
  if (!shown) return null;
  const { month } = shown;
  const label = `${written(month, 'MMM')} statement`;

  return (
    <Section
      title="Monthly spend"
      action={{ label, name: `Download ${label}`, onPress: () => statement.send({ month }) }}
    >
      <WriteFailure write={statement} />
      <Card>
        <BarChart label="Monthly spend" months={months} chosen={month} onChoose={choose} />
        <Divider />
        {shown.bySubject.length === 0 ? (
          <Text kind="detail">Nothing spent in {monthName(month)}.</Text>
        ) : (
          <Split gap={20}>
            {role === 'parent' && <Shares title="By child" shares={shown.byChild} />}
            <Shares title="By subject" shares={shown.bySubject} />
          </Split>
        )}
      </Card>
    </Section>
  );
}

function Shares({ title, shares }: { title: string; shares: MonthSpend['byChild'] }) {
  return (
    <Column gap={4} role="group" aria-label={title}>
      <Text kind="label">{title}</Text>
      {shares.map(({ name, credits }, index) => (
        <Row key={index} gap={8}>
          <Text kind="detail" fill numberOfLines={1}>
            {name}
          </Text>
          <Text kind="label">{credits}</Text>
        </Row>
      ))}
    </Column>
  );
}
