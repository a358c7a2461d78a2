import { counted, type Parsed } from '@chalkhour/contract';
import { describe } from '../lessons/announce';
import { isFreeToCancel } from '../lessons/rules';
import { releaseAll } from '../lessons/settle';
import { say } from '../notices/phrases';
import type { Transaction } from '../platform/context';
import { statement } from '../platform/database';
import type { Caller } from '../platform/handlers';
import { raise } from '../platform/refusal';
import { announceSeries } from './announce';
import { lockWithLessons } from './records';
import { seriesRules, showSeries } from './show';

export const markEnded = statement(`update series set state = 'ended' where id = $1`);

export async function endSeries(tx: Transaction, caller: Caller, { id }: Parsed<'endSeries'>) {
  const { weekly, lessons } = await lockWithLessons(tx, caller, id);
  raise(seriesRules.end({ weekly, viewer: caller }));
  await markEnded(tx, id);
  const released = await releaseAll(
    tx,
    lessons.filter((lesson) => isFreeToCancel(lesson, tx.now)),
  );

  const body = say`${caller.name} ended ${describe(weekly)}, which cancelled ${counted(released.length, 'lesson')} at no cost.`;
  await announceSeries(tx, weekly, 'cancelled', say`Weekly lesson ended`, body, caller.id);
  return showSeries(tx, caller, { ...weekly, state: 'ended' });
}
