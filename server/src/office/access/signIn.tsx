import { limits, values } from '@chalkhour/contract';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { wrongSignIn } from '../../accounts/signIn';
import type { Context } from '../../platform/context';
import { limitGuesses } from '../../platform/rateLimits';
import { parseInput, Refusal } from '../../platform/refusal';
import type { View } from '../desk';
import { OFFICE, to } from '../links';
import { queryOf, sendHtml } from '../respond';
import { Field } from '../ui/fields';
import { Form, Submit } from '../ui/Form';
import { Entrance } from '../ui/Layout';
import { Alert } from '../ui/parts';
import { listAdministrators } from './administrators';
import { readCookie, setCookie } from './cookie';
import { csrfTokenOf, newCookie, openSession, requireAdministrator, requireCsrfToken } from './sessions';

interface Occasion extends Partial<Pick<View, 'query' | 'refused'>> {
  kept?: string;
}

export async function showSignIn(ctx: Context, request: Request, response: Response, occasion: Occasion = {}) {
  const { query = queryOf(request), refused, kept } = occasion;
  const csrf = csrfTokenOf(ctx, readCookie(request) || setCookie(ctx, response, newCookie()));
  const nobodyYet = (await listAdministrators(ctx)).length === 0;
  sendHtml(
    response,
    { path: OFFICE, query, csrf, timezone: 'UTC', now: ctx.now, refused },
    <Entrance title="Back office">
      {kept && <Alert tone="blue">You had been signed out. Sign in, and what you typed will be waiting.</Alert>}
      <Form name="sign-in" hidden={kept ? { kept } : undefined}>
        <Field name="email" label="Email" type="email" autoComplete="username" />
        <Field name="password" label="Password" type="password" autoComplete="current-password" />
        <Submit>Sign in</Submit>
      </Form>
      <p className="muted">
        {nobodyYet ? 'There is no administrator yet. Make the first' : 'A forgotten password is reset'} on the server,
        with <code>npm run admin</code>.
      </p>
    </Entrance>,
  );
}

const credentials = z.object({ email: values.email, password: values.currentPassword });

export async function signIn(ctx: Context, request: Request, response: Response) {
  const typed: Record<string, unknown> = { ...request.body };
  const kept = values.text(limits.bodyBytes).safeParse(typed.kept).data;
  try {
    requireCsrfToken(ctx, readCookie(request), typed.csrf);
    const { email, password } = parseInput(credentials, typed);
    const admin = await limitGuesses(ctx, 'wrongPasswordByAddress', request.ip ?? '', () =>
      requireAdministrator(ctx, email, password, wrongSignIn),
    );
    setCookie(ctx, response, await openSession(ctx, admin, kept));
    const next = queryOf(request).get('next');
    response.redirect(303, next?.startsWith(`${OFFICE}/`) ? next : to.today);
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    await showSignIn(ctx, request, response, { kept, refused: { form: 'sign-in', typed, refusal } });
  }
}
