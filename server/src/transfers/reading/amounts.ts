import { currencyDecimals } from '@chalkhour/contract';

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** What a price's column in the database holds. */
const MOST_MINOR_UNITS = 2_000_000_000;
const LONGEST_AMOUNT = 40;

// Groups of two are India's lakhs and crores.
const numbers = {
  point: /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

/** "1,200.50" as "1200.5": digits throughout, so that no float ever holds money. */
export function readDecimal(figure: string, mark: DecimalMark) {
  const [, whole, fraction = ''] = numbers[mark].exec(figure) ?? [];
  if (!whole && !fraction) return undefined;
  return `${whole?.replace(/\D/g, '') || '0'}.${fraction}`.replace(/\.?0*$/, '');
}

/** Undefined for an amount finer than the currency's smallest coin, or too large to keep. */
export function toMinorUnits(decimal: string, currency: string) {
  const [whole, fraction = ''] = decimal.split('.');
  const places = currencyDecimals(currency);
  const minor = Number(whole + fraction.padEnd(places, '0'));
  return fraction.length <= places && minor <= MOST_MINOR_UNITS ? minor : undefined;
}

/** 120050 pence as "1200.50". */
export function toDecimal(minor: number, currency: string) {
  const places = currencyDecimals(currency);
  const digits = String(minor).padStart(places + 1, '0');
  return places ? `${digits.slice(0, -places)}.${digits.slice(-places)}` : digits;
}

/** A spreadsheet's 1.20050E+03 is 1200.50. Its 1.2E+03 has lost digits, and is left as it is to be refused. */
const withoutExponent = (cell: string) =>
  cell.replace(/([.,])(\d+)E\+(\d\d?)$/i, (whole, mark: string, digits: string, power: string) =>
    digits.length - +power >= 2 ? digits.slice(0, +power) + mark + digits.slice(+power) : whole,
  );

/** Takes "-£45.50", "(45.50)" or "45,50 EUR DR" apart. */
export function splitAmount(cell: string) {
  if (cell.length > LONGEST_AMOUNT) return undefined;
  const [, before, figure, after] =
    /^(\D*?(?:\p{L}\.)?)([.,]?\d(?:[\d., '’]*\d)?)(\D*)$/u.exec(withoutExponent(cell)) ?? [];
  if (!figure) return undefined;
  const around = `${before} ${after}`;
  const unit = around.replace(/[\p{Pd}−+()'. ]|\b[CD]R\b/giu, '');
  return unit.length > 3 ? undefined : { figure, unit, negative: /[\p{Pd}−(]|\bDR\b/iu.test(around) };
}

export const readFigure = (cell: string, mark: DecimalMark) => readDecimal(splitAmount(cell)?.figure ?? '', mark);

export const looksLikeAmount = (cell: string) => decimalMarks.some((mark) => readFigure(cell, mark));
