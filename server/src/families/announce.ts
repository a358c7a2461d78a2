import { notify } from '../notices/notify';
import type { Transaction } from '../platform/context';
import type { Phrase } from '../schema';

export const tellFamily = (
  tx: Transaction,
  studentId: string,
  except: string | undefined,
  title: Phrase,
  body: Phrase,
) =>
  notify(tx, {
    kind: 'family',
    about: studentId,
    to: [studentId],
    andParents: true,
    except,
    title,
    body,
    target: { kind: 'family' },
  });
