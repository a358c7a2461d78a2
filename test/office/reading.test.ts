import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../../server/src/platform/refusal';
import { readStatement } from '../../server/src/transfers/reading/statement';
import { MOST_ROWS } from '../../server/src/transfers/reading/table';
import { possibleReferences } from '../../server/src/transfers/references';

const read = (file, choices = {}, currency = 'GBP') =>
  readStatement(Buffer.from(file), choices, currency, new Date('2027-04-01'));

const rows = (...lines) => `Date;Details;Amount\n${lines.join('\n')}`;
const amountOf = async (cell, currency?) => (await read(rows(`2027-03-04;Lessons;${cell}`), {}, currency)).contents;
const dateOf = async (cell) => (await read(rows(`${cell};Lessons;10.00`))).contents.lines[0]?.date;

const signed = `Posting Date,Payee,Reference,Type,Amount (GBP),Balance (GBP)
04/03/2027,Zoë Ahmed,HT4C-9WXA,TRANSFER,80.00,880.00
09/03/2027,Print shop,Flyers,CARD,-32.75,847.25
22/03/2027,Ben Müller,pq7d 3kme,TRANSFER,2400.50,3247.75
`;

const paidInAndOut = `"Statement for:","Tuition account ending 42"
"Closing balance:","£3,247.75"

"Date","Details","Paid out","Paid in","Balance"
"01 Mar 2027","Opening balance","","","£800.00"
"04 Mar 2027","Zoë Ahmed HT4C9WXA","","£80.00","£880.00"
"09 Mar 2027","Print shop","£32.75","","£847.25"
"22 Mar 2027","Ben Müller PQ7D-3KME","","£2,400.50","£3,247.75"
"Total","","£32.75","£2,480.50",""
`;

const layouts = {
  'one signed column': signed,
  'title rows, paid in and paid out, in Windows-1252': iconv.encode(paidInAndOut, 'windows-1252'),
  'latest first, with a comma after the headings': `Transaction Date,Sort Code,Narrative,Debit,Credit,Balance,
22/03/2027,'11-22-33,B MULLER PQ7D3KME 22MAR27,,2400.5,3247.75
09/03/2027,'11-22-33,PRINT SHOP,32.75,,847.25
04/03/2027,'11-22-33,Z AHMED HT4C 9WXA,,80,880`,
  'semicolons and decimal commas': `Buchungstag;Wertstellung;Verwendungszweck;Betrag;Währung
22.03.27;23.03.27;Unterricht PQ7D-3K ME;2.400,50;GBP
09.03.27;10.03.27;Druckerei;-32,75;GBP
04.03.27;05.03.27;HT4C-9WXA;80,00;GBP`,
  'an unquoted comma in the last column': `Date,Amount,Memo
04/03/2027,80.00,AHMED, ZOE      HT4C-9WXA
09/03/2027,-32.75,PRINT SHOP
22/03/2027,2400.50,MULLER, BEN, DR      PQ7D-3KME`,
  'no headings': '04/03/2027,AHMED HT4C-9WXA,80.00\n09/03/2027,PRINT SHOP,-32.75\n22/03/2027,PQ7D-3KME,"2,400.50"',
  'headings in another language': `Päivä;Viesti;Määrä\n4.3.2027;HT4C-9WXA;+80,00\n9.3.2027;Paino;-32,75\n22.3.2027;PQ7D-3KME;+2 400,50`,
  'a column that says debit or credit': `Datum,Omschrijving,Af Bij,Bedrag
20270304,HT4C-9WXA,Bij,"80,00"\n20270309,Drukker,Af,"32,75"\n20270322,PQ7D-3KME,Bij,"2400,50"`,
  'the month first': `Date,Received from,Amount
3/4/2027 9:05 AM,Ahmed HT4C-9WXA,80\n3/9/2027 1:00 PM,Print shop,(32.75)\n3/22/2027 4:30 PM,Muller PQ7D-3KME,2400.5`,
};

const savedAgain = {
  'with a byte-order mark and CRLF': `\uFEFF${signed.replaceAll('\n', '\r\n')}`,
  'with CR alone': signed.replaceAll('\n', '\r'),
  'as Unicode text': iconv.encode(signed.replaceAll(',', '\t'), 'utf-16'),
  'with a sep= line': `sep=;\n${signed.replaceAll(',', ';').replaceAll('.', ',')}`,
  'with empty rows and columns': `,,,\n${signed.replaceAll('\n', ',,\n,,,,,,,\n')}`,
  'with a thousand empty columns after its rows': signed.replace(/\d\n/g, (end) => `${end[0]}${','.repeat(1000)}\n`),
  'with every cell quoted and spaced': signed.replace(/[^,\n]+/g, ' "$& "'),
  'with dates as counts of days': signed.replace(/(\d\d)\/03\/2027/g, (_, day) => String(46446 + Number(day))),
  'with no-break spaces and minus signs': signed.replaceAll(' ', '\u00A0').replaceAll('-', '−'),
  'with its headings repeated': signed.replace('\n22', `\n${signed.split('\n')[0]}\n22`),
};

test.each(Object.entries({ ...layouts, ...savedAgain }))('a statement reads alike: %s', async (_name, file) => {
  const { lines, ...rest } = (await read(file)).contents;
  expect(rest).toEqual({ moneyOut: 1, unread: [] });
  expect(lines.map(({ text, ...line }) => ({ ...line, references: possibleReferences(text) }))).toEqual([
    { date: '2027-03-04', amountMinor: 8000, currency: 'GBP', references: expect.arrayContaining(['HT4C9WXA']) },
    { date: '2027-03-22', amountMinor: 240_050, currency: 'GBP', references: expect.arrayContaining(['PQ7D3KME']) },
  ]);
});

test('a row whose amount is "n/a" is reported, and the rest of a Windows-1252 file is read', async () => {
  const file = paidInAndOut.replace('"£80.00"', '"n/a"').replace('£2,400.50', '£1,200.00');
  const { lines, unread } = (await read(iconv.encode(file, 'windows-1252'))).contents;
  expect(lines).toMatchObject([{ amountMinor: 120_000, text: 'Ben Müller PQ7D-3KME' }]);
  expect(unread).toEqual([{ row: 6, problem: '“n/a” is not an amount.' }]);
});

test.each(['utf-8', 'windows-1252'])(
  'a long %s file keeps an accent that first comes near its end',
  async (encoding) => {
    const file = rows(`${'2027-03-04;Payment for the lessons;1\n'.repeat(3000)}2027-03-04;Zoë;£5`);
    expect((await read(iconv.encode(file, encoding))).contents.lines.at(-1)).toMatchObject({
      text: 'Zoë',
      amountMinor: 500,
    });
  },
);

test('other work goes on while a long file is read, and no accent is lost between its pieces', async () => {
  let turns = 0;
  let waiting = setImmediate(function count() {
    turns++;
    waiting = setImmediate(count);
  });
  const { lines } = (await read(rows('2027-03-04;Zoë Müller – Çağrı 李;1\n'.repeat(10_000)))).contents;
  clearImmediate(waiting);
  expect(turns).toBeGreaterThan(10);
  expect(lines.map(({ text }) => text)).toEqual(Array(10_000).fill('Zoë Müller – Çağrı 李'));
});

describe('amounts', () => {
  test.each([
    ['19.99', 1999],
    ['.5', 50],
    ['1,23,456.78', 12_345_678],
    ["1'200.05", 120_005],
    ['GBP 7,10', 710],
    ['80.00 CR', 8000],
    ['1.20050E+03', 120_050],
    ['1,200,000', 120_000_000],
  ])('%s is %i pence', async (cell, amountMinor) =>
    expect((await amountOf(cell)).lines).toMatchObject([{ amountMinor, currency: 'GBP' }]),
  );

  test.each(['-£5.00', '£-5.00', '5.00-', '(5.00)', '5.00 DR', '–5'])('%s is money out', async (cell) => {
    expect(await amountOf(cell)).toEqual({ lines: [], unread: [], moneyOut: 1 });
  });

  test.each(['1.2E+03', 'about 5', '5k', '12.3456', '99999999999', '1.2.3', '#REF!'])(
    '%s is reported',
    async (cell) => {
      expect((await read(rows('2027-03-04;Rent;-1.00', `2027-03-04;Lessons;${cell}`))).contents).toMatchObject({
        lines: [],
        unread: [{ row: 3 }],
      });
    },
  );

  test("a currency is the file's, wherever it names one, and otherwise the agency's", async () => {
    const plain = rows('2027-03-04;Lessons;80');
    for (const file of [
      plain.replace('80', '80 €'),
      plain.replace('Amount', 'Amount (EUR)'),
      `Currency;EUR\n${plain}`,
      plain.replace('\n', '\n;;€\n'),
    ])
      expect((await read(file)).contents.lines).toMatchObject([{ currency: 'EUR' }]);
    expect((await amountOf('$80', 'CAD')).lines).toMatchObject([{ currency: 'CAD' }]);
    expect((await amountOf('$80')).lines).toMatchObject([{ currency: 'USD' }]);
    expect((await amountOf('8000', 'JPY')).lines).toMatchObject([{ amountMinor: 8000, currency: 'JPY' }]);
  });
});

test.each(['2027-03-04T23:30:00+01:00', '2027/3/4', '4-Mar-27', '4th March 2027', 'Thu, Mar 4, 2027', '4. März 2027'])(
  '%s is 4 March',
  async (cell) => expect(await dateOf(cell)).toBe('2027-03-04'),
);

describe('what could be read two ways', () => {
  test('a date is asked about, and the answer is used', async () => {
    const file = rows('03/03/2027;Lessons;10.00', '04/03/2027;Lessons;10.00');
    expect((await read(file)).contents).toBeUndefined();
    expect((await read(file)).ambiguousDate).toEqual({
      row: 3,
      cell: '04/03/2027',
      readings: [
        { way: 'dmy', value: '2027-03-04' },
        { way: 'mdy', value: '2027-04-03' },
      ],
    });
    expect((await read(file, { dateOrder: 'mdy' })).contents.lines[1].date).toBe('2027-04-03');
  });

  test('so are dates that contradict each other, and a short year that could come first', async () => {
    expect((await read(rows('22/03/2027;A;1', '03/23/2027;B;1'))).contents).toBeUndefined();
    expect((await read(rows('27-03-22;A;1'))).ambiguousDate.readings.map(({ value }) => value)).toEqual([
      '2022-03-27',
      '2027-03-22',
    ]);
  });

  test('an amount is asked about, unless another row settles it', async () => {
    const file = rows('2027-03-04;Lessons;1.200');
    expect(await read(file)).toMatchObject({ contents: undefined, ambiguousAmount: { row: 2, cell: '1.200' } });
    expect((await read(file, { decimalMark: 'point' })).contents.lines[0].amountMinor).toBe(120);
    expect((await read(`${file}\n2027-03-05;Rent;-9,50`)).contents.lines[0].amountMinor).toBe(120_000);
  });

  test('of two unnamed columns of figures, a person chooses the amount', async () => {
    const file = '2027-03-04,Lessons,880.00,80.00';
    expect((await read(file)).contents).toBeUndefined();
    expect((await read(file, { columns: { date: 0, text: [1], amount: 3 } })).contents.lines[0].amountMinor).toBe(8000);
  });
});

test.each([
  ['shifted into money in by a comma', 'Date,Details,Paid out,Paid in\n2027-03-04,AHMED, ZOE,80.00,', 'as money out'],
  ['split at its thousands', 'Date,Amount,Memo\n2027-03-04,1,200.00,Lessons', 'more cells'],
  ['that the bank has not settled', 'Date,Details,Amount,State\n2027-03-04,Lessons,80.00,REVERTED', 'REVERTED'],
  ['on a day that does not exist', 'Date,Details,Amount\n2027-02-30,Lessons,80.00', 'not a date'],
])('a row %s is reported, not taken as money in', async (_name, file, problem) => {
  expect((await read(file)).contents).toMatchObject({
    lines: [],
    unread: [{ row: 2, problem: expect.stringContaining(problem) }],
  });
});

test.each([
  ['an empty file', '', 'no rows with a date and an amount'],
  ['headings alone', 'Date,Details,Amount\n', 'no rows with a date and an amount'],
  ['an open quotation mark', rows('2027-03-04;A;1', '2027-03-04;"B;1', '2027-03-04;C;1'), 'Row 3 has a quotation mark'],
  ['too many rows', rows('2027-03-04;A;1\n'.repeat(MOST_ROWS + 1)), 'can have 20,000 rows'],
])('%s is refused with its cause', (_name, file, cause) => expect(read(file)).rejects.toThrow(cause));

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const damage = fc.array(fc.tuple(fc.nat(signed.length), fc.nat(255)), { maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(damage, async (changes) => {
      const file = Buffer.from(signed);
      for (const [at, byte] of changes) file[at] = byte;
      try {
        return ((await read(file)).contents?.lines ?? []).every(
          ({ amountMinor, text }) => amountMinor > 0 && Number.isInteger(amountMinor) && !text.includes('\0'),
        );
      } catch (error) {
        return error instanceof Refusal;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a reference must be whole, but for case, spaces and hyphens', () => {
  for (const text of ['ht4c 9wxa', 'REF:HT4C–9WXA.', 'ZOE H T4C - 9W XA THANKS'])
    expect(possibleReferences(text)).toContain('HT4C9WXA');
  for (const text of ['HT4C9WXAA', 'AHT4C-9WXA', 'HT4C/9WXA', 'HT4C9WX'])
    expect(possibleReferences(text)).not.toContain('HT4C9WXA');
});
