import { only } from '../../server/src/platform/database';
import type { DevServer } from '../server/devServer';
import type { Actor } from '../stories';

/** Gives the back office something to do. */
export async function seedOffice(_server: DevServer, { elena }: Record<'priya' | 'elena' | 'jonah', Actor>) {
  await elena.api.createPurchase({
    packageId: only((await elena.api.listPackages()).items.slice(1)).id,
    method: 'transfer',
  });
  const lesson = only((await elena.api.listBookings({ when: 'noted' })).items);
  await elena.api.reportProblem({
    id: lesson.id,
    text: 'The lesson started twenty minutes late and still ended on the hour.',
  });
}
