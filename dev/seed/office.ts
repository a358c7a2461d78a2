import { spellReference } from '@chalkhour/contract';
import { createAdministrator } from '../../server/src/office/access/administrators';
import { contextOf } from '../../server/src/platform/context';
import { only, transact } from '../../server/src/platform/database';
import { matchTransfers } from '../../server/src/transfers/match';
import { importStatement, uploadStatement } from '../../server/src/transfers/statements';
import { logins, testPassword } from '../logins';
import type { DevServer } from '../server/devServer';
import type { Actor } from '../stories';

export const seedAdministrator = ({ services }: Pick<DevServer, 'services'>) =>
  createAdministrator(services, logins.administrator.email, 'Olivia Hart', testPassword);

async function startTransfer({ api }: Actor) {
  const starterPack = only((await api.listPackages()).items.slice(1));
  return spellReference((await api.createPurchase({ packageId: starterPack.id, method: 'transfer' })).paymentRef);
}

/** Gives the back office an administrator, and something to do. */
export async function seedOffice(server: DevServer, { elena, jonah }: Record<'priya' | 'elena' | 'jonah', Actor>) {
  await seedAdministrator(server);
  const ctx = contextOf(server.services);
  const today = ctx.now.toISOString().slice(0, 10);
  await startTransfer(elena);
  const statement = [
    'Date,Name,Reference,Amount',
    `${today},J BRANDT,${await startTransfer(jonah)},100.00`,
    `${today},E PETROVA,Sofia maths,100.00`,
    `${today},ELM HALL,Room hire,-60.00`,
    `${today},,Interest,1.84`,
  ];
  await transact(ctx, async (tx) => {
    const { id } = await uploadStatement(tx, 'current-account.csv', Buffer.from(statement.join('\n')));
    await importStatement(tx, id, {});
  });
  await matchTransfers(ctx);

  const lesson = only((await elena.api.listBookings({ when: 'noted' })).items);
  await elena.api.reportProblem({
    id: lesson.id,
    text: 'The lesson started twenty minutes late and still ended on the hour.',
  });
}
