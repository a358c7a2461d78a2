import { limits, values } from '@chalkhour/contract';
import { z } from 'zod';
import { agency } from '../../schema';
import { nothing } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { TextArea } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { AgencyTabs } from './agency';

const MOST_LISTED = 200;

const listsPage = page(to.lists, nothing, async (_ctx, { agency: { subjects, levels } }) => ({
  title: 'Agency',
  about: 'What tutors can offer and families can search for, in the order that the app shows them.',
  body: (
    <>
      <AgencyTabs current={to.lists} />
      <div className="narrow">
        <Form name="save">
          <div className="pair">
            <TextArea
              name="subjects"
              label="Subjects"
              rows={12}
              value={subjects.join('\n')}
              hint="One to a line, such as Maths."
            />
            <TextArea
              name="levels"
              label="Levels"
              rows={12}
              value={levels.join('\n')}
              hint="One to a line, such as GCSE."
            />
          </div>
          <p className="muted">
            One that you remove or rename stays as it was on the profiles and lessons that have it.
          </p>
          <Submit>Save lists</Submit>
        </Form>
      </div>
    </>
  ),
}));

const oneToALine = (what: string) =>
  z
    .string(`Enter at least one ${what}`)
    .transform((text) => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean))
    .pipe(
      z
        .array(
          z
            .string()
            .max(limits.label, `Put one ${what} on each line, of at most ${limits.label} characters`)
            .pipe(values.text(limits.label)),
        )
        .min(1, `Enter at least one ${what}`)
        .max(MOST_LISTED, `List at most ${MOST_LISTED}`),
    );

const save = action(
  listsPage,
  'save',
  z.object({ subjects: oneToALine('subject'), levels: oneToALine('level') }),
  async ({ db }, desk, lists) => {
    await db.update(agency).set(lists);
    return {
      did: 'Saved the subjects and levels',
      link: to.lists,
      next: desk.agency.subjects.length > 0 ? to.lists : to.today,
    };
  },
);

export const listRoutes = [listsPage, save];
