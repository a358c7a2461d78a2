import { hours } from '../../support/agency';

/** The one slot that every action wants. */
export const WANTED = '2027-02-12T16:00:00Z';

export const earlyWait = (tutor, weekday: number) => ({
  ...{ tutorId: tutor.id, weekdays: [weekday], startMin: 360, endMin: 480, durationMin: 60 },
  ...{ to: '2027-03-01', timezone: 'Europe/London' },
});

/**
 * A family on Monday 8 February with something to do of every kind, and credits for just one more lesson. The parent
 * manages the child with a co-parent, and has delegated to the sibling.
 */
export async function setScene(cluster) {
  const [tutor, otherTutor, { parent, child }, sibling, coParent, otherParent, adult] = await Promise.all([
    cluster.tutor(),
    cluster.tutor(),
    cluster.family({ credits: 7 * 40 }),
    cluster.student(),
    cluster.parent({ credits: 400 }),
    cluster.parent(),
    cluster.student({ credits: 400 }),
  ]);
  await cluster.link(coParent, child);
  await cluster.link(parent, sibling);
  await parent.api.updateChild({ id: sibling.id, delegated: true });

  const forChild = (start: string, more = {}) => cluster.book(parent, { tutor, student: child, start, ...more });
  const ended = await cluster.book(sibling, { tutor, start: WANTED, repeatWeekly: true });
  await sibling.api.endSeries({ id: ended.seriesId });
  const lessons = {
    ended,
    charged: await forChild('2027-02-04T10:00:00Z'),
    started: await forChild('2027-02-05T10:00:00Z'),
    coming: await forChild('2027-02-11T10:00:00Z'),
    siblings: await cluster.book(sibling, { tutor, start: '2027-02-11T14:00:00Z' }),
    // Its fourth week, 3 March, is missed for credits, and its fifth falls due today.
    weekly: await forChild('2027-02-10T17:00:00Z', { repeatWeekly: true }),
  };
  await parent.api.takeBreak({ from: '2027-03-22', to: '2027-03-28' });
  await cluster.grant(parent, 40);

  await cluster.setClock('2027-02-08T09:00:00Z');
  await tutor.api.markBooking({ id: lessons.charged.id, status: 'held' });
  await tutor.api.proposeTime({ id: lessons.coming.id, start: WANTED });
  await parent.api.createWait(earlyWait(tutor, 7));
  await tutor.api.saveAvailability({ blocks: [...hours(9, 21), ...hours(6, 9, [7])] });
  const order = { packageId: (await adult.api.listPackages()).items[0].id, method: 'transfer' };

  return {
    ...{ tutor, otherTutor, parent, coParent, otherParent, child, sibling, adult, order },
    ...lessons,
    profile: await tutor.api.getTutorProfile(),
    transfer: await adult.api.createPurchase(order),
    siblingsCode: await sibling.api.createLinkCode(),
    adultsCode: await adult.api.createLinkCode(),
  };
}

const lasting = {
  users: 'id, deleted_at',
  students: 'user_id, delegated_by, link_code',
  tutors: 'user_id, status, rate_per_hour, blocked_dates',
  links: 'student_id, parent_id',
  wallets: 'account_id, available, held',
  purchases: 'payer_id, status',
  bookings: 'student_id, tutor_id, payer_id, starts_at, status, payment, cost_credits, proposed_start',
  series: 'student_id, payer_id, state, next_date, misses, skipped_dates, short_dates',
  notes: 'booking_id, text',
  reports: 'booking_id, status',
  messages: 'author_id, text',
  waits: 'user_id, weekdays',
};

/** All that an action can change, less the ids that it draws at random. */
export async function readScene({ sql }) {
  const lists = Object.entries(lasting).map(
    ([table, columns]) => `array(select (${columns})::text from ${table} order by 1) as ${table}`,
  );
  return (await sql(`select ${lists}`))[0];
}
