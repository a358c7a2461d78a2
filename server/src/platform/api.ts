import { limits, routeNames, routes, values, type Route, type RouteName } from '@chalkhour/contract';
import cors from 'cors';
import express, { type Request, type RequestHandler } from 'express';
import { contextOf, type Context, type Services } from './context';
import type { Caller, Handlers, Visitor } from './handlers';
import { bounded } from './http';
import { badField, notAllowed, notFound, parseInput } from './refusal';
import { digest } from './secrets';

export type Authenticate = (ctx: Context, token: string) => Promise<Omit<Caller, keyof Visitor>>;

async function admit(ctx: Context, request: Request, { access }: Route, authenticate: Authenticate) {
  if (access === 'public') return undefined;
  const user = await authenticate(ctx, /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
  if (!access.includes(user.role)) throw notAllowed(`Only a ${access.join(' or a ')} can do this.`);
  return user;
}

function inputOf(request: Request, { method, input }: Route) {
  const { id } = request.params;
  if (id !== undefined && !values.id.safeParse(id).success) throw notFound('page');
  // As a form sends it, a filter left empty is one not given.
  const query = () => Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
  return parseInput(input, { ...(method === 'GET' ? query() : request.body), ...request.params });
}

function keyedRequest(ctx: Context, request: Request, name: RouteName, input: unknown) {
  const key = request.get('Idempotency-Key');
  if (!key || request.method === 'GET') return undefined;
  if (key.length > limits.requestKey) throw badField('Idempotency-Key', `Use at most ${limits.requestKey} characters`);
  return { key, fingerprint: digest(ctx, JSON.stringify([name, input])) };
}

const firstStep = (path: string) => path.split('/', 2)[1]?.toLowerCase();

/** Serves every route of the contract: who is asking, then what they sent, then the handler. */
export function apiRouter(services: Services, handlers: Handlers, authenticate: Authenticate): RequestHandler[] {
  const readBody = bounded(limits.bodyBytes, express.json({ limit: limits.bodyBytes }));
  // Express tries a router's routes one by one, so each has only those whose paths begin alike.
  const routers = new Map(routeNames.map((name) => [firstStep(routes[name].path), express.Router()]));

  for (const name of routeNames) {
    const route: Route = routes[name];
    const handle = handlers[name] as (ctx: Context, caller: Visitor, input: unknown) => Promise<unknown>;
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;

    const serve: RequestHandler = async (request, response) => {
      const ctx = contextOf(services);
      const user = await admit(ctx, request, route, authenticate);
      const input = inputOf(request, route);
      const caller = { address: request.ip ?? '', request: keyedRequest(ctx, request, name, input), ...user };
      const answer = await handle(ctx, caller, input);
      response
        .status(route.status ?? 200)
        .set('Cache-Control', 'no-store')
        .json(answer);
    };
    routers.get(firstStep(route.path))?.[method](route.path, method === 'get' ? [] : readBody, serve);
  }
  return [
    // Any origin may call, since the token travels in a header that no browser adds by itself.
    cors({ maxAge: 7200, exposedHeaders: 'Retry-After' }),
    (request, response, next) => {
      const router = routers.get(firstStep(request.path));
      return router ? router(request, response, next) : next();
    },
  ];
}
