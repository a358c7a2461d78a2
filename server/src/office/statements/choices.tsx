import { z } from 'zod';
import { decimalMarks } from '../../transfers/reading/amounts';
import type { Columns } from '../../transfers/reading/columns';
import type { Ambiguity } from '../../transfers/reading/conventions';
import { dateOrders } from '../../transfers/reading/dates';
import type { Choices as Chosen, Reading } from '../../transfers/reading/statement';
import { MOST_COLUMNS, SAMPLE_ROWS } from '../../transfers/reading/table';
import { useView } from '../desk';
import { pagedById, ticked, typedNumber, unlessBlank } from '../inputs';
import { Choices, Select } from '../ui/fields';
import { Fold, Submit } from '../ui/Form';
import { Alert, Panel } from '../ui/parts';
import { excerpt, longDate } from '../ui/wording';

const encodings = [
  'UTF-8',
  'UTF-16LE',
  'Windows-1252',
  'Windows-1250',
  'Windows-1251',
  'Shift_JIS',
  'GB18030',
] as const;
const column = typedNumber(0, MOST_COLUMNS);
const maybeColumn = unlessBlank(column);

/** How to read a statement travels in its address, so that the import does just what the preview showed. */
export const statementAndChoices = pagedById
  .extend({
    date: maybeColumn,
    amount: maybeColumn,
    moneyOut: maybeColumn,
    direction: maybeColumn,
    currency: maybeColumn,
    text: ticked(z.array(column).max(MOST_COLUMNS)),
    dateOrder: z.enum(dateOrders).optional(),
    decimalMark: z.enum(decimalMarks).optional(),
    encoding: unlessBlank(z.enum(encodings)),
  })
  .transform(({ id, cursor, dateOrder, decimalMark, encoding, ...columns }) => {
    const anyChosen = Object.values(columns)
      .flat()
      .some((index) => index !== undefined);
    const choices: Chosen = { dateOrder, decimalMark, encoding, columns: anyChosen ? columns : undefined };
    return { id, cursor, choices };
  });

const ways = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
  point: 'A point marks the decimals',
  comma: 'A comma marks the decimals',
};

interface QuestionProps extends Ambiguity<keyof typeof ways> {
  name: string;
  chosen?: string;
  spell: (value: string) => string;
}

const Question = ({ name, row, cell, readings, chosen, spell }: QuestionProps) => (
  <Choices
    name={name}
    label={`Row ${row} has “${cell}”. Which is it?`}
    chosen={[chosen]}
    options={readings.map(({ way, value }) => ({
      value: way,
      label: value ? spell(value) : 'A mistake in that row',
      about: ways[way],
    }))}
  />
);

function ColumnFields({ table, columns, encoding }: Pick<Reading, 'table' | 'columns'> & Pick<Chosen, 'encoding'>) {
  const options = table.headings.map((heading, index) => {
    const example = table.rows.slice(0, SAMPLE_ROWS).find(({ cells }) => cells[index])?.cells[index];
    return {
      value: String(index),
      label: excerpt(heading, 40) || `Column ${index + 1}`,
      about: excerpt(example ?? 'empty', 30),
    };
  });
  const select = (name: Exclude<keyof Columns, 'text'>, label: string, none: string) => (
    <Select
      name={name}
      label={label}
      value={String(columns[name] ?? '')}
      options={[
        { value: '', label: none },
        ...options.map((option) => ({ ...option, label: `${option.label}: ${option.about}` })),
      ]}
    />
  );
  return (
    <div className="pair">
      <div className="stack">
        {select('date', 'Date', 'Choose a column')}
        {select('amount', 'Amount, or money in', 'Choose a column')}
        {select('moneyOut', 'Money out', 'No column of its own')}
        {select('direction', 'Says “debit” or “credit”', 'No such column')}
        {select('currency', 'Currency', 'No such column')}
        <Select
          name="encoding"
          label="Character set"
          hint="Change it only if accents or currency signs look wrong."
          value={encoding}
          options={[{ value: '', label: 'Automatic' }, ...encodings.map((name) => ({ value: name, label: name }))]}
        />
      </div>
      <Choices
        several
        name="text"
        label="Where the payer and the reference are"
        options={options}
        chosen={columns.text.map(String)}
      />
    </div>
  );
}

export function ChoicesForm({ reading, chosen }: { reading: Reading; chosen: Chosen }) {
  const { table, columns, ambiguousDate, ambiguousAmount, contents } = reading;
  const ambiguous = ambiguousDate ?? ambiguousAmount;
  const unknown = !contents && !ambiguous;
  const used = [columns.date, columns.amount, ...columns.text].map(
    (index = 0) => table.headings[index] || `Column ${index + 1}`,
  );
  return (
    <form action={useView().path}>
      {unknown && <Alert tone="amber">Choose the columns that hold the date, the amount and the reference.</Alert>}
      {ambiguous && (
        <Panel title="This file can be read in more than one way" about="Your answer goes for the whole file.">
          <div className="pair">
            {ambiguousDate && (
              <Question {...ambiguousDate} name="dateOrder" chosen={chosen.dateOrder} spell={longDate} />
            )}
            {ambiguousAmount && (
              <Question {...ambiguousAmount} name="decimalMark" chosen={chosen.decimalMark} spell={String} />
            )}
          </div>
          <div>
            <Submit look={contents ? 'quiet' : undefined}>Read it this way</Submit>
          </div>
        </Panel>
      )}
      <Fold title="Columns" about={unknown ? undefined : excerpt(used.join(' · '), 120)} open={unknown}>
        <ColumnFields table={table} columns={columns} encoding={chosen.encoding} />
        <div>
          <Submit>Update preview</Submit>
        </div>
      </Fold>
    </form>
  );
}
