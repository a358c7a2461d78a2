import type { Input, Output, RouteName } from '@chalkhour/contract';
import { asFailure, call } from '@/services/api';
import { generation } from './connection';
import { forgetReply, isPage, keyOf, replyAt, saveReply, setReply, type Page, type Reply } from './replies';
import { session } from './session';

export type Source<Name extends RouteName> = (name: Name, input: Input<Name>) => Promise<Output<Name>>;

const pagesCached = 5;
const running = new Map<string, { stamp: string; done: Promise<void> }>();
const presentStamp = () => `${generation.get().count} ${session.get()?.token}`;
const nextCursor = ({ data }: Reply) => (isPage(data) ? data.next : null);

/** Adds pages to `reply` until it has `pages` of them, and shows the result unless a later load has taken over. */
function loadPages<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  reply: Reply,
  pages: number,
  source: Source<Name>,
) {
  const key = keyOf(name, input);
  const token = session.get()?.token;
  const wanted = () => running.get(key) === load && session.get()?.token === token;

  async function run() {
    do {
      const cursor = nextCursor(reply);
      const page: unknown = await source(name, cursor ? { ...input, cursor } : input);
      if (!wanted()) return;
      const data = isPage(reply.data) && isPage(page) ? { ...reply.data, ...joined(reply.data, page) } : page;
      reply = { route: name, data, pages: reply.pages + 1, updatedAt: reply.updatedAt ?? new Date().toISOString() };
      if (reply.pages <= pagesCached) saveReply(key, reply);
    } while (reply.pages < pages && nextCursor(reply));
    setReply(key, reply);
  }

  function fail(error: unknown) {
    if (!wanted()) return;
    const failure = asFailure(error);
    // What the server now refuses to show must not linger.
    if (failure.refusal && failure.refusal.status !== 429) forgetReply(key);
    setReply(key, { route: name, pages: 1, ...replyAt(key), failure });
  }

  const done: Promise<void> = run()
    .catch(fail)
    .finally(() => running.get(key) === load && running.delete(key));
  const load = { stamp: presentStamp(), done };
  running.set(key, load);
  return done;
}

/** A thing that moved between two requests can be on both pages. */
function joined(earlier: Page, later: Page): Page {
  const ids = new Set(later.items.map(({ id }) => id));
  return { items: [...earlier.items.filter(({ id }) => !ids.has(id)), ...later.items], next: later.next };
}

/** Reads afresh as many pages as are showing, so that a list keeps its place. */
export function refresh<Name extends RouteName>(name: Name, input: Input<Name>, source: Source<Name> = call) {
  const key = keyOf(name, input);
  const load = running.get(key);
  if (load?.stamp === presentStamp()) return load.done;
  return loadPages(name, input, { route: name, pages: 0 }, replyAt(key)?.pages ?? 1, source);
}

export async function loadMore<Name extends RouteName>(name: Name, input: Input<Name>) {
  const key = keyOf(name, input);
  const pages = (replyAt(key)?.pages ?? 0) + 1;
  while (running.has(key)) await running.get(key)?.done;
  const reply = replyAt(key);
  if (reply && reply.pages < pages && nextCursor(reply)) await loadPages(name, input, reply, pages, call);
}
