import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import { Refusal } from './refusal';

/** Leaves the message out: Drizzle's holds the query's parameters, and an SMTP server's holds addresses. */
function describeError(error: unknown): object {
  if (error instanceof Refusal) return { type: 'Refusal', code: error.code };
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as Error & Record<string, unknown>;
  const afterMessage = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: afterMessage.match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log a failure as `{ error }`. */
export const createLog = (level: LevelWithSilent = 'info', destination?: DestinationStream) =>
  pino({ level, serializers: { error: describeError } }, destination);
