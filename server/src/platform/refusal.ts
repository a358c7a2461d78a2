import type { z } from 'zod';

/**
 * A "no" whose message is fit to show. Throwing one rolls the transaction back. It is no `Error`, so it costs no stack
 * trace, and a list can weigh a dozen for each row.
 */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
    readonly fields?: Record<string, string>,
  ) {}
}

export const badField = (field: string, message: string) =>
  new Refusal(400, 'bad_input', message, { [field]: message });
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const notAllowed = (message: string) => new Refusal(403, 'not_allowed', message);
export const notFound = (what: string) => new Refusal(404, 'not_found', `We could not find that ${what}.`);
export const conflict = (code: string, message: string) => new Refusal(409, code, message);

export function found<Thing>(thing: Thing | null | undefined, what: string) {
  if (thing === null || thing === undefined) throw notFound(what);
  return thing;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of parsed.error.issues.slice(0, 20)) fields[path.join('.')] ??= message;
  throw new Refusal(400, 'bad_input', Object.values(fields)[0] ?? 'Check what you entered', fields);
}

export function raise(refusal: Refusal | undefined) {
  if (refusal) throw refusal;
}

/** One table decides both what a user is offered and what they are refused. */
export type Rules<Action extends string, Case> = Record<Action, (situation: Case) => Refusal | undefined>;

export const openActions = <Action extends string, Case>(rules: Rules<Action, Case>, situation: Case) =>
  (Object.keys(rules) as Action[]).filter((action) => !rules[action](situation));
