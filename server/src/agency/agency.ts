import type { Context } from '../platform/context';
import { only, prepared } from '../platform/database';
import { badField } from '../platform/refusal';
import { agency } from '../schema';

const selectAgency = prepared((db) => db.select().from(agency));

export const readAgency = async (ctx: Pick<Context, 'db'>) => only(await selectAgency(ctx));

/** How the agency signs its email. */
export async function agencySignature(ctx: Context) {
  const { name, contact } = await readAgency(ctx);
  return contact ? `Sent by ${name} (${contact}).` : `Sent by ${name}.`;
}

export function requireListed(field: string, chosen: string[], listed: string[]) {
  const unknown = chosen.find((name) => !listed.includes(name));
  if (unknown !== undefined) throw badField(field, `"${unknown}" is not one of the choices`);
}

export async function requireLevel(ctx: Context, level: string) {
  requireListed('level', [level], (await readAgency(ctx)).levels);
}
