import type { Handlers } from '../platform/handlers';
import { atomic } from '../platform/idempotency';
import { saveNote, tickHomework } from './save';

export const noteHandlers = {
  saveNote: atomic(saveNote),
  tickHomework: atomic(tickHomework),
} satisfies Partial<Handlers>;
