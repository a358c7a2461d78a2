import type { NoticeKind } from '@chalkhour/contract';
import { announce } from '../lessons/announce';
import type { Transaction } from '../platform/context';
import type { Phrase } from '../schema';
import type { SeriesRecord } from './records';

export const announceSeries = (
  tx: Transaction,
  weekly: SeriesRecord,
  kind: NoticeKind,
  title: Phrase,
  body: Phrase,
  except?: string,
) => announce(tx, weekly, { kind, title, body, except, target: { kind: 'schedule' } });
