import { isOnline } from './values';

/** "1 credit", "40 credits". */
export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const moneyFormats = new Map<string, Intl.NumberFormat>();

function moneyFormat(currency: string, locale?: string) {
  const key = `${locale} ${currency}`;
  const format = moneyFormats.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  moneyFormats.set(key, format);
  return format;
}

/** 2 for pounds, 0 for yen, 3 for dinars. */
export const currencyDecimals = (currency: string) =>
  moneyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2;

/** Without a locale, the device's is used. */
export const formatMoney = (minor: number, currency: string, locale?: string) =>
  moneyFormat(currency, locale).format(minor / 10 ** currencyDecimals(currency));

export const placeName = (location: string) => (isOnline(location) ? 'Online' : location);

/** "K7M4-QX9T", which is easier to read and retype. */
export const spellReference = (paymentRef: string) => `${paymentRef.slice(0, 4)}-${paymentRef.slice(4)}`;

export const methodNames = { card: 'Card', transfer: 'Bank transfer' };

export const entryNames = {
  purchase: 'Purchase',
  bonus: 'Bonus credits',
  charge: 'Lesson charge',
  refund: 'Refund',
  adjustment: 'Adjustment',
};
