import { ApiRefusal } from '../../../dev/client';
import { Refusal } from '../../../server/src/platform/refusal';

const isRefusal = (error) => (error instanceof ApiRefusal || error instanceof Refusal) && error.status < 500;

/** `ok` with the reply, or the code of a refusal. A 5xx or a lost connection throws. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    (reply) => ({ code: 'ok', reply }),
    (error) => {
      if (!isRefusal(error)) throw error;
      return { code: error.code, status: error.status };
    },
  );

export const codesOf = async (calls: Promise<unknown>[]) =>
  (await Promise.all(calls.map(outcomeOf))).map(({ code }) => code);
