import { circle, payer } from './requests';

/** Text that gives something away, and all who may read it. */
export const secretsOf = ({ parent, coParent, child, sibling, tutor, purchase, childsCode, coming }) => [
  [child.name, circle],
  [child.id, circle],
  [coming.id, circle],
  [sibling.name, [...payer, 'sibling', 'tutor']],
  ['Struggles with fractions', circle],
  ['Page twelve', circle],
  ['Unfinished thought', ['tutor']],
  ['Bring a protractor', circle],
  ['private-room', [...circle, 'suspended tutor']],
  [parent.email, payer],
  [coParent.email, ['co-parent']],
  [child.email, ['managed child']],
  [tutor.email, ['tutor', 'suspended tutor']],
  [`"${childsCode.linkCode}"`, ['managed child']],
  [purchase.paymentRef, payer],
  // Wallet balances, matched whole, as a random id may hold any few digits. Children see what is available to them.
  [/\b555,?\d{3}\b/, [...payer, 'managed child', 'sibling']],
  [/\b777,?\d{3}\b/, ['co-parent']],
  // How every password hash begins.
  ['$2b$', []],
];

export const givesAway = (text: string, secret: string | RegExp) =>
  secret instanceof RegExp ? secret.test(text) : text.includes(secret);
