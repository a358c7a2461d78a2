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
  // Wallet balances. Children see what is available to them.
  [':555', [...payer, 'managed child', 'sibling']],
  [':777', ['co-parent']],
  // How every password hash begins.
  ['$2b$', []],
];
