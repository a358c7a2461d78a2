import { expect } from 'vitest';
import { findBreaches } from '../../../server/src/invariants';
import { dateOf, DAY, iso } from '../support/wallTime';

export function expectLesson(lesson, reply, world) {
  const liveStatus = lesson.series && lesson.start - world.now > DAY ? 'reserved' : 'confirmed';
  expect(reply).toMatchObject({
    studentId: lesson.student.id,
    tutorId: lesson.tutor.id,
    payerId: lesson.payer.id,
    start: iso(lesson.start),
    costCredits: lesson.cost,
    status: lesson.status === 'booked' ? liveStatus : lesson.status,
    payment: lesson.payment,
  });
}

export const expectSeries = ({ state, payer, dueDay }, reply) =>
  expect(reply).toMatchObject({ state, payerId: payer.id, nextGenerateDate: dateOf(dueDay) });

const describeLine = (...parts: unknown[]) => parts.join(' ').trim();

/** The ledger must have gained the model's lines and no others. A hold also tells the model its new lesson's id. */
export async function expectNewLines(simulation) {
  const { world, agency, lastLineId } = simulation;
  const rows = await agency.sql(
    `select ledger.*, student_id, starts_at from ledger left join bookings on bookings.id = booking_id
     where ledger.id > $1 order by ledger.id`,
    lastLineId,
  );
  const written = rows.map((row) =>
    describeLine(row.type, row.amount, row.account_id, row.student_id, row.starts_at?.toISOString()),
  );
  const predicted = world.lines.map(({ type, amount, account, lesson }) =>
    describeLine(type, amount, account.id, lesson?.student.id, lesson && iso(lesson.start)),
  );
  expect(written.toSorted(), 'the ledger lines').toEqual(predicted.toSorted());

  world.lines.splice(0).forEach(({ lesson }, index) => {
    if (lesson) lesson.id ??= rows[written.indexOf(predicted[index])].booking_id;
  });
  simulation.lastLineId = rows.at(-1)?.id ?? lastLineId;
}

const stored = {
  people: {
    query: `select id, coalesce(available, 0) as credits, deleted_at is not null as deleted, delegated_by,
        array(select parent_id from links where student_id = id order by 1) as parents
      from users left join wallets on account_id = id left join students on user_id = id`,
    predict: ({ credits, deleted = false, delegatedBy, parents }) => ({
      credits,
      deleted,
      delegated_by: delegatedBy?.id ?? null,
      parents: parents.map(({ id }) => id).sort(),
    }),
  },
  lessons: {
    query: 'select id, starts_at, status, payment, cost_credits as cost, tutor_id from bookings',
    predict: ({ start, status, payment, cost, tutor }) => ({
      ...{ status, payment, cost },
      starts_at: new Date(iso(start)),
      tutor_id: tutor.id,
    }),
  },
  series: {
    query: 'select id, state, payer_id, next_date::text from series',
    predict: ({ state, payer, nextDay }) => ({ state, payer_id: payer.id, next_date: dateOf(nextDay) }),
  },
  purchases: { query: 'select id, status from purchases', predict: ({ status }) => ({ status }) },
};

/** The operator's invariants hold, and the database agrees with all that the model remembers. */
export async function expectSameWorld({ world, agency }) {
  expect(await findBreaches(agency.services.pool), 'the invariants').toEqual([]);
  for (const [kind, { query, predict }] of Object.entries(stored)) {
    const ids = world[kind].map(({ id }) => id);
    const rows = await agency.sql(
      `${query} join unnest($1::uuid[]) with ordinality asked (id, place) using (id) order by place`,
      ids,
    );
    expect(rows, `the stored ${kind}`).toEqual(world[kind].map((thing) => ({ id: thing.id, ...predict(thing) })));
  }
}
