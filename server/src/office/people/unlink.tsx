import { counted, values } from '@chalkhour/contract';
import { ownFamily } from '../../families/family';
import { previewUnlink, removeLink } from '../../membership/unlink';
import { found } from '../../platform/refusal';
import { byId, withReason } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Reason } from '../ui/fields';
import { Undone } from '../ui/figures';
import { Form, Submit } from '../ui/Form';
import { Alert } from '../ui/parts';

const link = byId.extend({ parentId: values.id });

const linkPage = page(to.person(':id', 'parents/:parentId'), link, async (ctx, _desk, { id, parentId }) => {
  const { studentName, email, parents } = await ownFamily(ctx, { id: parentId }, id);
  const parent = found(
    parents.find((linked) => linked.id === parentId),
    'link',
  );
  const { goingAhead, ...undone } = await previewUnlink(ctx, parent, { id });
  return {
    title: 'Remove a parent’s link',
    about: `${parent.name} will no longer see or pay for ${studentName}’s lessons, notes and messages.`,
    back: { label: studentName, href: to.person(id) },
    body: (
      <div className="narrow stack loose">
        <Undone {...undone} />
        {goingAhead > 0 && <Alert tone="blue">{counted(goingAhead, 'lesson')} too near to cancel will go ahead.</Alert>}
        {!email && parents.length === 1 && (
          <Alert tone="amber">
            {studentName} has no login and no other parent, so nobody will be able to open this account again.
          </Alert>
        )}
        <Form name="remove">
          <Reason />
          <Submit look="danger">Remove link</Submit>
        </Form>
      </div>
    ),
  };
});

const remove = action(
  linkPage,
  'remove',
  withReason.extend(link.shape),
  async (tx, _desk, { id, parentId, reason }) => {
    await removeLink(tx, parentId, id, 'office');
    return { did: 'Removed a parent’s link to a child', personId: parentId, reason, link: to.person(id) };
  },
);

export const unlinkRoutes = [linkPage, remove];
