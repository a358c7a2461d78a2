const SOME_ID = '11111111-1111-4111-8111-111111111111';

const instants = [
  ...['2027-02-30T10:00:00Z', '2027-02-11T24:00:00Z', '2027-02-11T12:00:60Z', '2027-02-11T12:00:00.001Z'],
  ...['2027-02-11T12:00:00+23:59', `2027-02-11T12:00:00.${'0'.repeat(300)}Z`, '2027-02-11T12:00'],
  ...['0000-01-01T00:00:00Z', '2000-01-01T00:00:00+14:00', '2099-12-31T23:45:00-12:00', '+275760-09-13T00:00:00Z'],
];

const cursors = [
  ...[
    -1,
    2 ** 31,
    Number.MAX_SAFE_INTEGER,
    1e300,
    null,
    {},
    [],
    ['\0', SOME_ID],
    ['\uD800', SOME_ID],
    [-1e15, SOME_ID],
  ],
  ...instants.slice(4, 6).flatMap((instant) => [
    [instant, SOME_ID],
    [instant, Number.MAX_SAFE_INTEGER],
  ]),
].map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** By the names of the fields where each is likeliest to get past the first check. */
const byField = [
  [/^cursor$/, cursors],
  [/^(start|from)$/, instants],
  [/^(from|to|date|month|blockedDates)$/, ['2027-02-29', '2000-01-01', '2099-12-31', '2099-12', '2000-01', 'infinity']],
  [/^timezone$/, ['Mars/Olympus', 'BST', '+05:30', 'Asia/Kolkata', 'Asia/\u212Aolkata', 'SystemV/AST4', 'etc/gmt+12']],
  [/id$/i, [SOME_ID, '00000000-0000-0000-0000-000000000000', '9'.repeat(15), '9'.repeat(30)]],
  [/Min$|^expected|Limit$|Hours?$/, [0, -1, 0.5, 1440, 2 ** 31, 1e308]],
  [/name|text|password|token|bio|homework|location|subject|level/i, ['a long\0enough one', 'a long\uD800enough one']],
];

export const aimedAt = (field: string) => byField.flatMap(([names, values]) => (names.test(field) ? values : []));

export const nastyValues = [
  ...byField.flatMap(([, values]) => values),
  ...[undefined, null, true, '', ' ', 'NaN', '%', '__proto__', `'; drop table users; --`, '{"a"}', '\\', '\u202E😀'],
  ...['x'.repeat(5000), [], [null], [[[]]], {}, { length: 1e9 }],
];
