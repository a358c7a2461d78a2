import type { Context } from '../../platform/context';
import { auditLog } from '../../schema';
import type { Desk } from '../desk';

export interface Deed {
  /** "Approved a tutor". It is also the confirmation on the next page, and must name nobody. */
  did: string;
  personId?: string;
  reason?: string;
  /** The page that shows what it was done to. */
  link: string;
  /** Where to go on to, if not there. */
  next?: string;
}

export async function recordDeed({ db, now }: Context, { admin }: Desk, { did, personId, reason, link }: Deed) {
  await db.insert(auditLog).values({ administratorId: admin.id, did, personId, reason, link, createdAt: now });
}
