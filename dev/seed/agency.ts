import type { Services } from '../../server/src/platform/context';
import { agency, packages } from '../../server/src/schema';

/** What an administrator would set up first: details, lists and packages. */
export async function seedAgency({ db }: Pick<Services, 'db'>) {
  await db.update(agency).set({
    name: 'Elm Street Tutors',
    contact: 'hello@example.com, 020 7946 0123',
    bankDetails: 'Elm Street Tutors Ltd\nSort code 00-00-00\nAccount 12345678',
    subjects: [
      'Maths',
      'English',
      'Physics',
      'Chemistry',
      'Biology',
      'French',
      'Spanish',
      'History',
      'Computing',
      'Piano',
    ],
    levels: ['KS2', 'KS3', 'GCSE', 'A level', 'Adult'],
  });
  const onSale = { currency: 'GBP', activeFrom: new Date('2000-01-01') };
  await db.insert(packages).values([
    { ...onSale, name: 'Single lesson', priceMinor: 4000, baseCredits: 40, bonusCredits: 0 },
    { ...onSale, name: 'Starter pack', priceMinor: 10_000, baseCredits: 100, bonusCredits: 20 },
    { ...onSale, name: 'Term pack', priceMinor: 40_000, baseCredits: 400, bonusCredits: 90 },
  ]);
}
