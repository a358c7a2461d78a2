import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import { hashPassword } from '../../accounts/passwords';
import type { Services } from '../../platform/context';
import { conflict, found } from '../../platform/refusal';
import { administrators, officeSessions } from '../../schema';

type Store = Pick<Services, 'db'>;

const isActive = isNotNull(administrators.passwordHash);

export const listAdministrators = ({ db }: Store) =>
  db
    .select({ email: administrators.email, name: administrators.name })
    .from(administrators)
    .where(isActive)
    .orderBy(administrators.email);

export const findAdministrator = async ({ db }: Store, email: string) =>
  (
    await db
      .select()
      .from(administrators)
      .where(and(eq(administrators.email, email), isActive))
  )[0];

/** Also lets back in one who was removed. */
export async function createAdministrator({ db }: Store, email: string, name: string, password: string) {
  const passwordHash = await hashPassword(password);
  const { rowCount } = await db
    .insert(administrators)
    .values({ email, name, passwordHash })
    .onConflictDoUpdate({
      target: administrators.email,
      set: { name, passwordHash },
      setWhere: isNull(administrators.passwordHash),
    });
  if (!rowCount) throw conflict('account_exists', `${email} is already an administrator.`);
}

/** Ends their sessions too, but for one to keep. With no password they can no longer sign in. */
export async function setPassword({ db }: Store, email: string, password: string | null, keptSessionId = '') {
  const passwordHash = password === null ? null : await hashPassword(password);
  const [changed] = await db
    .update(administrators)
    .set({ passwordHash })
    .where(and(eq(administrators.email, email), isActive))
    .returning();
  const { id } = found(changed, 'administrator');
  await db
    .delete(officeSessions)
    .where(and(eq(officeSessions.administratorId, id), ne(officeSessions.id, keptSessionId)));
}
