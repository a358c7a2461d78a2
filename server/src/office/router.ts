import { values } from '@chalkhour/contract';
import cookieParser from 'cookie-parser';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { contextOf, type Context, type Services } from '../platform/context';
import { streamCsv } from '../platform/csv';
import { asRefusal } from '../platform/http';
import { notFound } from '../platform/refusal';
import { readCookie } from './access/cookie';
import { isOwnForm, keepForm, reopenForm } from './access/keptForm';
import { csrfTokenOf, requireCsrfToken, resumeSession, type Session } from './access/sessions';
import { showSignIn, signIn } from './access/signIn';
import { formParser, readForm, readUpload } from './bodies';
import type { View } from './desk';
import { OFFICE, to } from './links';
import { queryOf, sendPage, showFailure } from './respond';
import { isAction, pathOf, type Action, type OfficeRoute, type Page } from './routes';
import { officeRoutes } from './table';
import { assetRouter } from './ui/assets';

interface Visit {
  ctx: Context;
  session: Session;
  request: Request;
  response: Response;
}

/** The address of the page that a form's address is under. */
const pageAbove = (url: string) => url.replace(/^([^?]*)\/[^/?]+\/?/, '$1');

async function show({ ctx, session, request, response }: Visit, page: Page, refused?: View['refused']) {
  const shown = await page.show(ctx, session, { ...request.query, ...request.params });
  if ('batches' in shown) return streamCsv(response, shown.filename, shown.batches);
  const view = {
    path: refused ? pageAbove(request.path) : request.path.replace(/\/$/, ''),
    query: queryOf(request),
    csrf: csrfTokenOf(ctx, readCookie(request)),
    timezone: session.agency.timezone,
    now: ctx.now,
    refused: refused ?? reopenForm(session.keptForm),
  };
  return sendPage(ctx, response, session, view, shown);
}

async function submit(visit: Visit, action: Action) {
  const { ctx, session, request, response } = visit;
  let typed = {};
  try {
    const sent = await (action.takesFile ? readUpload : readForm)(request, response);
    if (isOwnForm(ctx, request)) typed = sent;
    requireCsrfToken(ctx, readCookie(request), sent.csrf);
    typed = sent;
    response.redirect(303, await action.submit(ctx, session, { ...request.query, ...typed, ...request.params }));
  } catch (error) {
    await show(visit, action.page, { form: action.name, typed, refusal: asRefusal(ctx, error) });
  }
}

async function askToSignIn({ ctx, request, response }: Omit<Visit, 'session'>, route: OfficeRoute) {
  const next = isAction(route) ? pageAbove(request.originalUrl) : request.originalUrl;
  const query = new URLSearchParams({ next });
  const canKeep = isAction(route) && !route.takesFile && isOwnForm(ctx, request);
  const kept = canKeep && keepForm(route.name, await readForm(request, response));
  if (kept) return showSignIn(ctx, request, response, { query, kept });
  response.redirect(303, next === to.today ? to.signIn : `${to.signIn}?${query}`);
}

const serve = (services: Services, route: OfficeRoute) => async (request: Request, response: Response) => {
  const ctx = contextOf(services);
  const session = await resumeSession(ctx, readCookie(request));
  if (!session) return askToSignIn({ ctx, request, response }, route);
  if (!Object.values(request.params).every((id) => values.id.safeParse(id).success)) throw notFound('page');
  const visit = { ctx, session, request, response };
  return isAction(route) ? submit(visit, route) : show(visit, route);
};

/** Serves every page and form of the table, to an administrator who has signed in and to nobody else. */
export function officeRouter(services: Services): RequestHandler {
  const router = express.Router();
  router.use(assetRouter());
  router.use(OFFICE, cookieParser(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.get(to.signIn, (request, response) => showSignIn(contextOf(services), request, response));
  router.post(to.signIn, formParser, (request, response) => signIn(contextOf(services), request, response));

  for (const action of officeRoutes.filter(isAction)) {
    router.post(pathOf(action), serve(services, action));
    // A refused form leaves its own address in the browser.
    router.get(pathOf(action), (request, response) => response.redirect(303, pageAbove(request.originalUrl)));
  }
  for (const route of officeRoutes) if (!isAction(route)) router.get(route.path, serve(services, route));

  router.use(OFFICE, (_request, _response, next) => next(notFound('page')));
  router.use(showFailure(services));
  return (request, response, next) => (request.path.startsWith(OFFICE) ? router(request, response, next) : next());
}
