import { routeNames, routes, type Output, type RefusalBody, type RouteName } from '@chalkhour/contract';
import { canned } from './canned';

interface Request {
  method: string;
  url: string;
  body?: object;
  key?: string;
}

const switchesOff = () => ({
  delayMs: 0,
  offline: false,
  /** Answers that take the place of the canned ones. */
  replies: {} as { [Name in RouteName]?: Output<Name> | ((input) => Output<Name>) },
  refusals: {} as Partial<Record<RouteName, RefusalBody & { status: number }>>,
  received: [] as { name: RouteName; input: Record<string, unknown>; key?: string }[],
});

function match({ method, url, body }: Request) {
  const { pathname, searchParams } = new URL(url, 'http://fake.test');
  for (const name of routeNames) {
    const found = pathname.match(`^${routes[name].path.replace(':id', '([0-9a-f-]{36})')}$`);
    if (!found || routes[name].method !== method) continue;
    return { name, input: { ...Object.fromEntries(searchParams), ...body, ...(found[1] && { id: found[1] }) } };
  }
  throw new Error(`The contract has no route ${method} ${url}`);
}

/** The contract's routes with canned answers, and switches for delay, a lost connection and refusals. */
export const createFakeApi = () => ({
  ...switchesOff(),

  reset() {
    Object.assign(this, switchesOff());
  },

  callsTo(name: RouteName) {
    return this.received.filter((call) => call.name === name);
  },

  async answer(request: Request): Promise<{ status: number; body: unknown }> {
    const { name, input } = match(request);
    const route = routes[name];
    this.received.push({ name, input, key: request.key });
    if (this.delayMs) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.offline) throw new Error('offline');

    const refusal = this.refusals[name];
    if (refusal) return { status: refusal.status, body: refusal };
    const parsed = route.input.safeParse(input);
    if (!parsed.success) return { status: 400, body: { code: 'invalid', message: parsed.error.issues[0].message } };

    const reply = this.replies[name] ?? canned[name];
    const body = route.output.parse(typeof reply === 'function' ? reply(parsed.data) : reply);
    return { status: 'status' in route ? route.status : 200, body };
  },
});

export const fakeApi = createFakeApi();
export type FakeApi = typeof fakeApi;
