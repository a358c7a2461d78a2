import { atomicWithPassword } from '../accounts/passwords';
import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { deleteAccount, deleteChild, previewDeletion } from './deleteAccount';
import { linkChild } from './link';
import { previewUnlink, removeLink } from './unlink';

export const membershipHandlers = {
  linkChild,
  previewUnlink,
  unlinkChild: atomic((tx, parent, { id }) => removeLink(tx, parent.id, id, 'parent')),
  previewDeletion,
  deleteAccount: atomicWithPassword(deleteAccount),
  deleteChild: atomicWithPassword(deleteChild),
} satisfies Partial<Handlers>;
