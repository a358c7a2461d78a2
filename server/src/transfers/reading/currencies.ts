export const currencyCodes = new Set(Intl.supportedValuesOf('currency'));

const symbolOf = (currency: string, currencyDisplay: 'symbol' | 'narrowSymbol') =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')
    ?.value.toUpperCase();

const bySymbol = new Map([...currencyCodes].map((code) => [symbolOf(code, 'symbol'), code]));

/** Names the currency of a code or a symbol. One that several share, such as $, is the agency's if it can be. */
export function currencyReader(agencyCurrency: string) {
  const ownSymbol = symbolOf(agencyCurrency, 'narrowSymbol');
  return (written: string) => {
    const unit = written.toUpperCase();
    if (unit === ownSymbol) return agencyCurrency;
    return currencyCodes.has(unit) ? unit : bySymbol.get(unit);
  };
}

/** Whatever may be a currency in a heading such as "Amount (EUR)". */
export const unitsInHeading = (heading: string) =>
  heading.match(/[A-Z]{0,2}\p{Sc}|(?<!\p{L})\p{L}{3}(?!\p{L})/gu) ?? [];

/** Titles are free text, where "ALL" and "TOP" are words, so only those about the currency or the balance count. */
export const unitsInTitle = (title: string) =>
  /currency|w(ä|ae)hrung|devise|moneda|amounts|balance|saldo|solde|kontostand/i.test(title)
    ? (title.match(/[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b/gu) ?? [])
    : [];
