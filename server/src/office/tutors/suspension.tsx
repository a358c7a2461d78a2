import { counted } from '@chalkhour/contract';
import { z } from 'zod';
import { costOfLeaving } from '../../membership/commitments';
import { suspendTutor, tutorCommitments } from '../../membership/suspend';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging';
import { readTutor } from '../../tutors/profile';
import { explained, pagedById } from '../inputs';
import { LessonTable, listed } from '../lessons/LessonTable';
import { to } from '../links';
import { action, page } from '../routes';
import { Reason } from '../ui/fields';
import { Undone } from '../ui/figures';
import { Form, Submit } from '../ui/Form';
import { Section } from '../ui/parts';

const suspensionPage = page(to.person(':id', 'suspension'), pagedById, async (ctx, _desk, { id, cursor }) => {
  const [{ name }, commitments] = await Promise.all([readTutor(ctx, id), tutorCommitments(ctx, id)]);
  const undone = costOfLeaving(commitments);
  const skipped = readCursor(cursor, z.int().nonnegative()) ?? 0;
  const touched = toPage(commitments.lessons.slice(skipped), () => skipped + PAGE_SIZE, listed(ctx));
  return {
    title: `Suspend ${name}?`,
    about: 'The families are told and pay nothing. Lifting a suspension does not bring these lessons back.',
    back: { label: name, href: to.person(id) },
    body: (
      <>
        <div className="narrow stack loose">
          <Undone {...undone} />
          <Form name="suspend">
            <Reason readers="the tutor but not to families" />
            <Submit look="danger">
              {undone.lessons > 0 ? `Suspend and cancel ${counted(undone.lessons, 'lesson')}` : 'Suspend tutor'}
            </Submit>
          </Form>
        </div>
        <Section title="Lessons that will be cancelled">
          <LessonTable {...touched} empty="This tutor has no future lessons." />
        </Section>
      </>
    ),
  };
});

const suspend = action(suspensionPage, 'suspend', explained, async (tx, _desk, { id, reason }) => {
  const { lessons } = await suspendTutor(tx, id, reason);
  return {
    did: `Suspended a tutor and cancelled ${counted(lessons.length, 'lesson')}`,
    personId: id,
    reason,
    link: to.person(id),
  };
});

export const suspensionRoutes = [suspensionPage, suspend];
