import { routes, toRequest, type Input, type RouteName } from '@chalkhour/contract';
import type { Failure } from '@/services/api';
import { cache, type CachedReply } from '@/services/cache';
import { createStore } from './createStore';
import { session, updateUser } from './session';

/** What the app knows of one request: its last answer, and whether the latest try failed. */
export interface Reply {
  route: RouteName;
  data?: unknown;
  pages: number;
  updatedAt?: string;
  failure?: Failure;
}

export interface Page {
  items: { id?: string }[];
  next: string | null;
}

export const isPage = (data: unknown): data is Page => typeof data === 'object' && data !== null && 'items' in data;

const replies = new Map<string, Reply>();
const changes = createStore(0);
let account = session.get()?.user.id;

session.subscribe(() => {
  const next = session.get()?.user.id;
  if (next === account) return;
  account = next;
  replies.clear();
  void cache.wipe();
});

export const onReplies = changes.subscribe;
export const replyAt = (key: string) => replies.get(key);

export function keyOf<Name extends RouteName>(name: Name, input: Input<Name>) {
  const { url, body } = toRequest(name, input);
  return body ? `${url} ${JSON.stringify(body)}` : url;
}

/** A listed thing opens at once, and offline, without having been asked for by itself. */
const itemRoutes: Partial<Record<RouteName, 'getBooking' | 'getPurchase' | 'getPupil'>> = {
  listBookings: 'getBooking',
  listPurchases: 'getPurchase',
  listPupils: 'getPupil',
};

// A list that gains a page must not go through all of its earlier ones again.
const filed = new WeakSet<object>();

export function setReply(key: string, reply: Reply) {
  replies.set(key, reply);
  const { data, updatedAt = '', failure } = reply;
  const route = itemRoutes[reply.route];
  if (route && isPage(data) && !failure) {
    for (const item of data.items) {
      if (filed.has(item)) continue;
      filed.add(item);
      const itemKey = keyOf(route, { id: item.id ?? '' });
      const known = replies.get(itemKey)?.updatedAt ?? '';
      if (known <= updatedAt) replies.set(itemKey, { route, data: item, pages: 1, updatedAt });
    }
  }
  if (reply.route === 'getMe' && !failure) updateUser(routes.getMe.output.parse(data));
  changes.set(changes.get() + 1);
}

/** These say what an action would do at this moment, so an old answer is worse than none. */
export const isMomentary = (route: RouteName) => /^(quote|preview)/.test(route);

export function saveReply(key: string, { route, data, pages, updatedAt }: Reply) {
  // The session holds the user.
  if (!account || !updatedAt || isMomentary(route) || route === 'getMe') return;
  void cache.save(account, { key, route, body: JSON.stringify(data), pages, updatedAt });
}

export function forgetReply(key: string) {
  replies.delete(key);
  void cache.remove(key);
}

/** Leaves nothing on the device of someone whom the user may no longer see. */
export function forgetPerson(id: string) {
  for (const [key, { data }] of replies) if (JSON.stringify([key, data]).includes(id)) forgetReply(key);
}

const readableAfterWrite = ['getMe', 'getBooking', 'getPurchase', 'getTutorProfile', 'getAvailability'] as const;

/** Shows what a write answered wherever that thing already appears, without waiting for a refresh. */
export function applyWrite(name: RouteName, data: unknown) {
  const { output } = routes[name];
  const { id = '' } = (data ?? {}) as { id?: string };

  for (const [key, reply] of replies) {
    const list = routes[reply.route].output;
    const listsThese = 'shape' in list && 'items' in list.shape && list.shape.items.element === output;
    if (!listsThese || !isPage(reply.data)) continue;
    const items = reply.data.items.map((item) => (item.id === id ? data : item));
    setReply(key, { ...reply, data: { ...reply.data, items } });
  }

  const route = readableAfterWrite.find((read) => routes[read].output === output);
  if (!route) return;
  const key = keyOf(route, { id });
  const reply = { route, data, pages: 1, updatedAt: new Date().toISOString() };
  setReply(key, reply);
  saveReply(key, reply);
}

function restore({ key, body, pages, updatedAt, ...row }: CachedReply) {
  const route = row.route as RouteName;
  if (replies.get(key)?.data) return;
  try {
    setReply(key, { route, data: routes[route].output.parse(JSON.parse(body)), pages, updatedAt });
  } catch {
    // Saved by a version of the app whose contract differed.
    forgetReply(key);
  }
}

const longestWaitMs = 3000;

/** Brings the cache into memory. A browser that has just gone offline never opens it, so the wait has an end. */
export function restoreReplies() {
  const owner = account;
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, owner ? longestWaitMs : 0);
    void cache.load(owner ?? '').then((rows) => {
      if (owner === account) rows?.forEach(restore);
      clearTimeout(timer);
      resolve();
    });
  });
}
