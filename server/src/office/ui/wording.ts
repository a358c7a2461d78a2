import { currencyDecimals, formatMoney } from '@chalkhour/contract';

const LOCALE = 'en-GB';

export const money = (minor: number, currency: string) => formatMoney(minor, currency, LOCALE);

export const { format: figure } = new Intl.NumberFormat(LOCALE);

export const credits = (count: number) => `${figure(count)} ${count === 1 ? 'credit' : 'credits'}`;

const brief = { notation: 'compact', maximumSignificantDigits: 3 } as const;

/** "12.3k", to fit over a chart's bar. */
export const { format: briefFigure } = new Intl.NumberFormat(LOCALE, brief);

export function briefMoney(currency: string) {
  const { format } = new Intl.NumberFormat(LOCALE, {
    ...brief,
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return (minor: number) => format(Math.round(minor / 10 ** currencyDecimals(currency)));
}

/** These take a date such as "2027-02-01", or a month such as "2027-02". */
function dateFormat(options: Intl.DateTimeFormatOptions) {
  const { format } = new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
  return (date: string) => format(new Date(date));
}
export const shortDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const longDate = dateFormat({ day: 'numeric', month: 'long', year: 'numeric' });
export const weekdayAndDate = dateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
export const shortMonth = dateFormat({ month: 'short' });
export const longMonth = dateFormat({ month: 'long', year: 'numeric' });

export const roleNames = { parent: 'Parent', student: 'Student', tutor: 'Tutor' };

export function excerpt(text: string, length: number) {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length).join('')}…` : text;
}

export const lessonName = ({
  subject,
  studentName,
  tutorName,
}: Record<'subject' | 'studentName' | 'tutorName', string>) => `${subject} for ${studentName} with ${tutorName}`;
