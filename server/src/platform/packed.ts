import { is, sql, SQL, type Column, type GetColumnData, type SQLWrapper } from 'drizzle-orm';

// The driver and Drizzle spend more on each value of a result than PostgreSQL does, so wide rows travel as JSON arrays.

interface Packed<Value> {
  json: SQLWrapper;
  unpack(json: never): Value;
}

type Fields = Record<string, Column | SQL | Packed<unknown>>;

type Row<Of> = {
  [Key in keyof Of]: Of[Key] extends Column
    ? GetColumnData<Of[Key]>
    : Of[Key] extends Packed<infer Value> | SQL<infer Value>
      ? Value
      : never;
};

function pack(field: Fields[string]): Packed<unknown> {
  if ('unpack' in field) return field;
  if (is(field, SQL) || field.dataType !== 'date') return { json: field, unpack: (value) => value };
  return { json: sql`date_part('epoch', ${field})`, unpack: (seconds: number) => new Date(Math.round(seconds * 1000)) };
}

/** Copies of one object share its shape, which keeps them quick to make and to read. */
const blankRow = (fields: Fields) => Object.fromEntries<unknown>(Object.keys(fields).map((key) => [key, null]));

function packRow(fields: Fields) {
  const parts = Object.entries(fields).map(([key, field], index) => ({ key, index, ...pack(field) }));
  const values = parts.map(({ json }) => json);
  return {
    json: sql`json_build_array(${sql.join(values, sql`, `)})`,
    unpackOver(blank: Record<string, unknown>, array: never[]) {
      const row = { ...blank };
      for (const { key, index, unpack } of parts) if (array[index] !== null) row[key] = unpack(array[index]!);
      return row;
    },
  };
}

/** A field that holds a row of another table, if `find` finds one. */
export function lookedUp<Of extends Fields>(fields: Of, find: (row: SQL) => SQL): Packed<Row<Of> | null> {
  const [row, blank] = [packRow(fields), blankRow(fields)];
  return { json: find(row.json), unpack: (array) => row.unpackOver(blank, array) as Row<Of> };
}

/** Selects all the rows of a `group by` group as one value, in which the fields that they share stand once. */
export function groupOfRows<Shared extends Fields, Own extends Fields>(sharedFields: Shared, ownFields: Own) {
  const [shared, own] = [packRow(sharedFields), packRow(ownFields)];
  const blank = blankRow({ ...sharedFields, ...ownFields });
  return sql`json_build_array(${shared.json}, json_agg(${own.json}))`.mapWith(([once, each]: [never[], never[][]]) => {
    const common = shared.unpackOver(blank, once);
    return each.map((array) => own.unpackOver(common, array) as Row<Shared & Own>);
  });
}

/** Selects a whole row as one value. */
export function oneRow<Of extends Fields>(fields: Of) {
  const { json, unpack } = lookedUp(fields, (row) => row);
  return sql`${json}`.mapWith((array) => unpack(array as never) as Row<Of>);
}
