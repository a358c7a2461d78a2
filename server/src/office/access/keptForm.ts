import { parse, stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { limits } from '@chalkhour/contract';
import type { Request } from 'express';
import type { Services } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { View } from '../desk';

// A form sent after its session lapsed is carried through signing in, and then shown again as it was typed.

/** Another site must not be able to fill in a form and have it shown. */
export const isOwnForm = ({ publicUrl }: Services, request: Request) =>
  request.get('Origin') === new URL(publicUrl).origin;

export function keepForm(form: string, typed: Record<string, unknown>) {
  const fields = Object.entries(typed).filter(([name]) => !/password|^csrf$|^key$/i.test(name));
  const kept = stringify({ ...(Object.fromEntries(fields) as ParsedUrlQueryInput), form });
  // It has to fit inside the sign-in form, encoded once more.
  return fields.length > 0 && kept.length < limits.bodyBytes / 3 ? kept : undefined;
}

const lapsed = new Refusal(200, 'signed_out', 'You had been signed out, so nothing was changed. Send the form again.');

export function reopenForm(kept: string | null): View['refused'] {
  const { form, ...typed } = parse(kept ?? '');
  return typeof form === 'string' ? { form, typed, refusal: lapsed } : undefined;
}
