import { z } from 'zod';
import { pageOf, readNumberCursor } from '../../platform/paging';
import { conflict } from '../../platform/refusal';
import { ADDRESS_REFUSED } from '../../platform/worker';
import { paged, typedNumber } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Form, Submit } from '../ui/Form';
import { Person, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { discardMail, findFailingMail, retryMail } from './queue';

const kinds: Record<string, string> = {
  mail_note: 'Lesson note',
  mail_notice: 'Notice',
  mail_reset_code: 'Password reset code',
};

const mailPage = page(to.mail, paged, async (ctx, _desk, { cursor }) => ({
  title: 'Mail',
  about: 'Email that keeps failing. It is tried again by itself, and notes and notices can always be read in the app.',
  body: (
    <Table
      {...pageOf(await findFailingMail(ctx, readNumberCursor(cursor)), ({ id }) => Number(id))}
      empty="No email is stuck."
      columns={{
        To: ({ userId, name, email }) => <Person id={userId} name={name} about={email} />,
        Message: ({ task, createdAt }) => (
          <>
            {kinds[task] ?? 'Email'}
            <small>
              <When at={createdAt} />
            </small>
          </>
        ),
        Problem: ({ error, attempts }) => (
          <>
            {error === ADDRESS_REFUSED ? error : 'The mail server did not take it'}
            <small>
              Tried {attempts} times. {error !== ADDRESS_REFUSED && `${error}.`}
            </small>
          </>
        ),
        Actions: ({ id }) => (
          <div className="row">
            <Form name="retry" hidden={{ job: id }}>
              <Submit look="quiet">Try now</Submit>
            </Form>
            <Form name="discard" hidden={{ job: id }}>
              <Submit look="danger">Discard</Submit>
            </Form>
          </div>
        ),
      }}
    />
  ),
}));

const mailAction = (name: string, change: typeof retryMail, did: string) =>
  action(mailPage, name, z.object({ job: typedNumber(1, Number.MAX_SAFE_INTEGER) }), async (tx, _desk, { job }) => {
    const [changed] = await change(tx, job);
    if (!changed) throw conflict('not_waiting', 'That email has gone, or is being sent at this moment.');
    return { did, personId: changed.userId, link: to.mail };
  });

export const mailRoutes = [
  mailPage,
  mailAction('retry', retryMail, 'Queued an email to be tried now'),
  mailAction('discard', discardMail, 'Discarded an email'),
];
