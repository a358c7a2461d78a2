import type { Output } from '@chalkhour/contract';
import { StyleSheet } from 'react-native';
import { sharing } from '@/lib/share';
import { relativeTime } from '@/lib/time';
import { useToday } from '@/store/today';
import { IconButton } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  code: string;
  detail?: string;
  /** For text too long to show large, such as an address. */
  long?: boolean;
}

/** Something to pass on exactly: a link code, a payment reference, bank details. */
export function CodeCard({ label, code, detail, long }: Props) {
  return (
    <Card row role="group" aria-label={label}>
      <Column fill gap={2}>
        <Text kind="label" colour="muted">
          {label}
        </Text>
        <Text selectable kind={long ? 'body' : 'title'} style={!long && styles.code}>
          {code}
        </Text>
        {!!detail && <Text kind="detail">{detail}</Text>}
      </Column>
      <IconButton
        label={`${sharing.verb} ${label.toLowerCase()}`}
        icon={sharing.icon}
        onPress={() => sharing.send(code)}
      />
    </Card>
  );
}

export function LinkCodeCard({ linkCode, linkCodeExpiresAt }: Output<'createLinkCode'>) {
  const until = relativeTime(linkCodeExpiresAt, useToday());
  return <CodeCard label="Link code" code={linkCode} detail={`Works once, until ${until}`} />;
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
