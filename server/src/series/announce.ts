import type { NoticeKind } from '@chalkhour/contract';
import { newsOf } from '../lessons/announce';
import { notify } from '../notices/notify';
import type { Transaction } from '../platform/context';
import type { Phrase } from '../schema';
import type { SeriesRecord } from './records';

export const seriesNews = (weekly: SeriesRecord, kind: NoticeKind, title: Phrase, body: Phrase, except?: string) =>
  newsOf(weekly, { kind, title, body, except, target: { kind: 'schedule' } });

export const announceSeries = (tx: Transaction, ...news: Parameters<typeof seriesNews>) =>
  notify(tx, seriesNews(...news));
