import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { showAllowance, showWallet } from './allowance';
import { listChildren } from './children';
import { issueLinkCode } from './linkCodes';
import { updateChild } from './updateChild';
import { addChild, giveLogin } from './youngChildren';

export const familyHandlers = {
  getWallet: showWallet,
  getAllowance: showAllowance,
  listChildren,
  addChild: atomic(addChild),
  updateChild: atomic(updateChild),
  giveChildLogin: atomic(giveLogin),
  createLinkCode: atomic((tx, student) => issueLinkCode(tx, student, student.id)),
  inviteParent: atomic((tx, parent, { id }) => issueLinkCode(tx, parent, id)),
} satisfies Partial<Handlers>;
