import { limits } from '@chalkhour/contract';
import { desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { PAGE_PROBE, pageOf, readNumberCursor } from '../../platform/paging';
import { bankStatements } from '../../schema';
import { MOST_ROWS, tidy } from '../../transfers/reading/table';
import { uploadStatement } from '../../transfers/statements';
import { Upload, UPLOAD_LIMIT } from '../bodies';
import { paged } from '../inputs';
import { to } from '../links';
import { action, page } from '../routes';
import { Field } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Badge, Panel, Section, When } from '../ui/parts';
import { Table } from '../ui/Table';
import { excerpt, figure } from '../ui/wording';

const statementsPage = page(to.statements, paged, async ({ db }, _desk, { cursor }) => {
  const { id, number, filename, createdAt, importedAt } = bankStatements;
  const rows = await db
    .select({ id, number, filename, createdAt, importedAt })
    .from(bankStatements)
    .where(sql`number < ${readNumberCursor(cursor)}::bigint`)
    .orderBy(desc(number))
    .limit(PAGE_PROBE);
  return {
    title: 'Bank statements',
    about: 'Statements may overlap: a line that has been seen before is never credited again.',
    back: { label: 'Transfers', href: to.transfers },
    body: (
      <>
        <Panel title="Upload a statement" about="You see what it would do before anything is credited.">
          <Form name="upload" takesFile>
            <Field
              name="file"
              label="Statement file"
              type="file"
              accept=".csv,.tsv,.txt,text/csv"
              hint={`The CSV file from your bank, as it comes. Up to ${UPLOAD_LIMIT} and ${figure(MOST_ROWS)} rows.`}
            />
            <Submit>Upload and preview</Submit>
          </Form>
        </Panel>
        <Section title="Uploaded so far">
          <Table
            {...pageOf(rows, (row) => row.number)}
            empty="No statement has been uploaded yet."
            columns={{
              File: (row) => <a href={to.statement(row.id)}>{row.filename}</a>,
              Uploaded: (row) => <When at={row.createdAt} />,
              Status: (row) =>
                row.importedAt ? (
                  <Badge tone="green" label="Imported" />
                ) : (
                  <Badge tone="amber" label="Not imported yet" />
                ),
            }}
          />
        </Section>
      </>
    ),
  };
});

const upload = action(
  statementsPage,
  'upload',
  z.object({ file: z.instanceof(Upload, { error: 'Choose a file' }) }),
  async (tx, _desk, { file }) => {
    const { id } = await uploadStatement(tx, excerpt(tidy(file.name), limits.name) || 'Statement', file.bytes);
    return { did: 'Uploaded a statement to preview', link: to.statement(id) };
  },
);

export const uploadRoutes = [statementsPage, { ...upload, takesFile: true }];
