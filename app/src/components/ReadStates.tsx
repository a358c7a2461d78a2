import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { relativeTime } from '@/lib/time';
import { offline, refreshAll } from '@/store/connection';
import { useStore } from '@/store/createStore';
import { useToday } from '@/store/today';
import type { Read } from '@/store/useRead';
import { themed } from '@/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column, Row } from './Layout';

/** The first read is the one that a screen cannot do without. The others are waited for, so that nothing jumps. */
export const isReady = (reads: Read[]) =>
  reads.every(({ waiting }) => !waiting) && !(reads[0]?.failure && !reads[0].data);

/** Stands in for its children while they load, and says what to do if they cannot. */
export function Loaded({ reads, rows = 3, children }: { reads: Read[]; rows?: number; children?: ReactNode }) {
  const unreachable = useStore(offline);
  if (isReady(reads)) return children;
  const failure = reads[0]?.data ? undefined : reads[0]?.failure;
  if (!failure) return <Skeleton rows={rows} />;
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={unreachable ? 'You’re offline' : 'This can’t be shown'}
      detail={unreachable ? 'This will load as soon as you’re connected.' : failure.message}
    >
      <Button look="outline" label="Try again" onPress={refreshAll} />
    </EmptyState>
  );
}

export function Skeleton({ rows, label = 'Loading' }: { rows: number; label?: string }) {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} style={styles.card}>
          <View style={styles.box} />
          <Column fill gap={10}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** Says how old the oldest thing on screen is, once it could not be refreshed. */
export function StaleBanner({ reads }: { reads: Read[] }) {
  const unreachable = useStore(offline);
  const today = useToday();
  const [oldest] = reads
    .flatMap(({ updatedAt, failure }) => (updatedAt && (failure || unreachable) ? [updatedAt] : []))
    .sort();
  if (!oldest) return null;
  return (
    <Banner
      tone="plain"
      icon="cloud-offline-outline"
      text={`${unreachable ? 'Offline' : 'Couldn’t refresh'} · last updated ${relativeTime(oldest, today)}`}
      action={{ label: 'Retry', onPress: refreshAll }}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: { padding: 15, borderRadius: 12, backgroundColor: palette.card },
    box: { width: 56, height: 46, borderRadius: 8, backgroundColor: palette.track },
    line: { width: '70%', height: 12, borderRadius: 6, backgroundColor: palette.track },
    short: { width: '45%' },
  }),
);
