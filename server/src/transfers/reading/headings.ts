// What banks call their columns. The first kind that fits a heading is its kind.
const patterns = {
  other: /balance|saldo|solde|kontostand|sort code|iban|\bbic\b|\bfees?\b|categor|^(local|original|foreign)\b/,
  date: /date\b|datum|buchungstag|wertstellung|fecha|^data\b|^posted|^time/,
  direction: /(credit|\bcr)\W*(debit|dr\b)|(debit|\bdr)\W*(credit|cr\b)|^af bij|^soll haben/,
  moneyOut: /^debit(s|o)?\b|(paid|money|amount) ?out|^out\b|withdraw|outflow|^spent|^soll\b|ausgang|^cargo|uscite/,
  moneyIn:
    /^credit(s|o)?\b|(paid|money|amount) ?in$|(paid|money) ?in\b|^in\b|deposit|inflow|^received|^haben\b|eingang|^abono|entrate/,
  amount: /amount|^value\b|^sum\b|betrag|^umsatz\b|montant|^import[eo]\b|bedrag|^valor\b/,
  currency: /currency|^ccy$|wa?e?hrung|devise|moneda|moeda|divisa|^munt/,
  text: /descri|referen|^ref\b|memo|narrat|detail|particulars|name|payee|payer|party|zweck|pflichtig|libelle|concepto/,
  label: /type|^account|^number$|\bid$|buchungstext|konto|status|^state$/,
};
export type HeadingKind = keyof typeof patterns;

export const withoutAccents = (text: string) => text.normalize('NFKD').replace(/\p{M}/gu, '');

export function kindOfHeading(heading: string) {
  const words = withoutAccents(heading.slice(0, 100))
    .toLowerCase()
    .replace(/[\W_]+/g, ' ')
    .trim();
  return (Object.keys(patterns) as HeadingKind[]).find((kind) => patterns[kind].test(words));
}
