import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { concerns, nameOf } from '../../accounts/household';
import { messagesIn } from '../../messages/messages';
import type { Context } from '../../platform/context';
import { NIL_ID, PAGE_PROBE, pageOf, readCursor, timeAndId } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { minutesAfter } from '../../platform/time';
import { auditLog, threads } from '../../schema';
import { explained, pagedById } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Reason } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Empty, Panel, PersonLink, When } from '../ui/parts';
import { Pager, Table } from '../ui/Table';
import { roleNames } from '../ui/wording';
import { personTab } from './person';

const OPEN_MINUTES = 30;

const selectThreads = ({ db }: Context) =>
  db
    .select({ ...getTableColumns(threads), studentName: nameOf(threads.studentId), tutorName: nameOf(threads.tutorId) })
    .from(threads);

const readThread = async (ctx: Context, id: string) =>
  found((await selectThreads(ctx).where(eq(threads.id, id)))[0], 'thread');

const threadsPage = personTab('messages', pagedById, async (ctx, person, { cursor }) => {
  const [before, beforeId] = readCursor(cursor, timeAndId) ?? ['infinity', NIL_ID];
  const rows = await selectThreads(ctx)
    .where(
      sql`${concerns(threads, person.id)} and (active_at, id) < (${before}, ${beforeId})
        and (select true from messages where thread_id = threads.id limit 1)`,
    )
    .orderBy(desc(threads.activeAt), desc(threads.id))
    .limit(PAGE_PROBE);
  return (
    <Table
      {...pageOf(rows, ({ activeAt, id }) => [activeAt, id])}
      empty="No messages have been written."
      columns={{
        Between: ({ id, studentName, tutorName }) => (
          <a href={to.thread(id)}>
            {studentName} and {tutorName}
          </a>
        ),
        'Last active': ({ activeAt }) => <When at={activeAt} />,
      }}
    />
  );
});

const Messages = ({ items, next }: Awaited<ReturnType<typeof messagesIn>>) => (
  <>
    {items.length === 0 && <Empty>Nobody has written here.</Empty>}
    {items.map(({ id, authorId, authorName, authorRole, createdAt, text }) => (
      <article key={id} className="card">
        <p className="muted">
          <PersonLink id={authorId} name={authorName} /> · {roleNames[authorRole]} · <When at={createdAt} />
        </p>
        <p className="written">{text}</p>
      </article>
    ))}
    <Pager next={next} />
  </>
);

/** The audit log's own line is what opens a thread, so none can be read without one. */
const threadPage = page(to.thread(':id'), pagedById, async (ctx, { admin }, { id, cursor }) => {
  const { studentId, studentName, tutorName } = await readThread(ctx, id);
  const opened = await ctx.db.$count(
    auditLog,
    and(
      eq(auditLog.personId, studentId),
      eq(auditLog.link, to.thread(id)),
      eq(auditLog.administratorId, admin.id),
      gt(auditLog.createdAt, minutesAfter(ctx.now, -OPEN_MINUTES)),
    ),
  );
  return {
    title: 'Messages',
    about: `Between ${tutorName} and ${studentName}’s family, latest first.`,
    back: { label: studentName, href: to.person(studentId, 'messages') },
    body: (
      <div className="narrow stack">
        {opened ? (
          <Messages {...await messagesIn(ctx, id, cursor)} />
        ) : (
          <Panel
            title="Why do you need to read these?"
            about={`They then stay open to you for ${OPEN_MINUTES} minutes.`}
          >
            <Form name="open">
              <Reason />
              <Submit>Read messages</Submit>
            </Form>
          </Panel>
        )}
      </div>
    ),
  };
});

const open = action(threadPage, 'open', explained, async (tx, _desk, { id, reason }) => ({
  did: 'Opened a message thread',
  personId: (await readThread(tx, id)).studentId,
  reason,
  link: to.thread(id),
}));

export const messageRoutes = [threadsPage, threadPage, open];
