import { counted } from '@chalkhour/contract';
import { found } from '../../platform/refusal';
import { matchTransfers } from '../../transfers/match';
import { planImport } from '../../transfers/plan';
import { readStatement } from '../../transfers/reading/statement';
import { discardStatement, findStatement, importStatement } from '../../transfers/statements';
import { byId } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Form, Submit } from '../ui/Form';
import { When } from '../ui/parts';
import { ChoicesForm, statementAndChoices } from './choices';
import { countPlanned, importedOutcome, Preview } from './outcome';

const statementPage = page(
  to.statement(':id'),
  statementAndChoices,
  async (ctx, { agency }, { id, cursor, choices }) => {
    const { filename, file, leftOut, importedAt } = await findStatement(ctx, id);
    const back = { label: 'Bank statements', href: to.statements };
    if (importedAt && leftOut) {
      const about = (
        <>
          {filename} · Imported <When at={importedAt} />
        </>
      );
      return { title: 'Imported statement', about, back, body: await importedOutcome(ctx, id, leftOut, cursor) };
    }

    const reading = await readStatement(found(file, 'statement'), choices, agency.currency, ctx.now);
    const plan = await planImport(ctx, reading);
    const matches = plan && countPlanned(plan, 'credited');
    return {
      title: 'Check the statement',
      about: `${filename} · Nothing is credited until you import it.`,
      back,
      actions: (
        <>
          <Form name="discard">
            <Submit look="quiet">Discard</Submit>
          </Form>
          {plan && (
            <Form name="import">
              <Submit>{matches ? `Import and credit ${counted(matches, 'transfer')}` : 'Import statement'}</Submit>
            </Form>
          )}
        </>
      ),
      body: (
        <>
          <ChoicesForm reading={reading} chosen={choices} />
          {plan && <Preview plan={plan} />}
        </>
      ),
    };
  },
);

const importIt = action(
  statementPage,
  'import',
  statementAndChoices,
  async (tx, _desk, { id, choices }) => ({
    did: `Imported a statement with ${counted(await importStatement(tx, id, choices), 'new transfer')}`,
    link: to.statement(id),
  }),
  { after: matchTransfers },
);

const discard = action(statementPage, 'discard', byId, async (tx, _desk, { id }) => {
  await discardStatement(tx, id);
  return { did: 'Discarded a statement', link: to.statements };
});

export const statementRoutes = [statementPage, importIt, discard];
