import { setTimeout as sleep } from 'node:timers/promises';
import type { TutorCard } from '@chalkhour/contract';
import type { Pool } from 'pg';
import { contextOf, type Context, type Services } from '../platform/context';
import { only, statement } from '../platform/database';
import { daysAfter } from '../platform/time';
import { readCalendars } from './calendar';
import { earliestStart, freeTime } from './freeTime';
import { firstFit, type PackedSpans, type Wanted } from './spans';
import { daysCovering, latestStart } from './windows';

export interface Listing extends Omit<TutorCard, 'nextFreeSlot'> {
  minNoticeHours: number;
  free: PackedSpans;
}

export const nextFreeSlot = (listing: Listing, wanted: Wanted, now: Date) =>
  firstFit(listing.free, wanted, earliestStart(listing, now));

/** Free time is worked out this far past the booking horizon, and so lasts this long. */
const LASTS_DAYS = 30;
const LOAD_BATCH = 100;

interface Changes {
  snapshot: string;
  ids: string[];
}

const findAll = statement<Changes>(
  `select pg_current_snapshot() as snapshot, array(select user_id from tutors where status = 'approved') as ids`,
);

// Comparing snapshots, unlike a counter or a time, cannot miss a transaction that commits out of turn.
// The upper bound passes over ids that a restored backup brings from another server.
const findChanged = statement<Changes>(`
  select pg_current_snapshot() as snapshot, array(
    select tutor_id from calendar_changes
    where changed_in >= pg_snapshot_xmin($1) and changed_in < pg_snapshot_xmax(pg_current_snapshot())
      and not pg_visible_in_snapshot(changed_in, $1)) as ids`);

/** Every bookable tutor's free time, in memory. Each read first takes in what any server has committed since the last. */
class Directory {
  private readonly listings = new Map<string, Listing>();
  private readonly bySubject = new Map<string, Set<Listing>>();
  private loaded?: { snapshot: string; from: Date };
  private running: Promise<unknown> = Promise.resolve();
  private queued?: Promise<void>;

  get(id: string) {
    return this.listings.get(id);
  }

  /** Everyone, if no subject is given. */
  teaching(subject?: string): Iterable<Listing> {
    return subject ? (this.bySubject.get(subject) ?? []) : this.listings.values();
  }

  private add(listing: Listing) {
    this.listings.set(listing.id, listing);
    for (const subject of listing.subjects)
      this.bySubject.set(subject, (this.bySubject.get(subject) ?? new Set<Listing>()).add(listing));
  }

  private remove(id: string) {
    const listing = this.listings.get(id);
    listing?.subjects.forEach((subject) => this.bySubject.get(subject)?.delete(listing));
    this.listings.delete(id);
  }

  async read(services: Services) {
    // A refresh under way may have begun before this caller's last write, so callers share the one after it.
    this.queued ??= this.running.then(() => {
      this.queued = undefined;
      const refreshing = this.refresh(contextOf(services));
      this.running = refreshing.catch(() => undefined);
      return refreshing;
    });
    await this.queued;
    return this;
  }

  private async refresh(ctx: Context) {
    if (!this.loaded || ctx.now < this.loaded.from || ctx.now > daysAfter(this.loaded.from, LASTS_DAYS)) {
      this.loaded = undefined;
    }
    const from = this.loaded?.from ?? daysAfter(ctx.now, -1);
    const until = daysAfter(latestStart(from), LASTS_DAYS + 1);
    const { snapshot, ids } = only(await (this.loaded ? findChanged(ctx, this.loaded.snapshot) : findAll(ctx)));
    if (!this.loaded) for (const id of this.listings.keys()) this.remove(id);

    for (let done = 0; done < ids.length; done += LOAD_BATCH) {
      const batch = ids.slice(done, done + LOAD_BATCH);
      const calendars = await readCalendars(ctx, batch, from, until);
      for (const id of batch) this.remove(id);
      for (const calendar of calendars) {
        const { id, name, subjects, levels, ratePerHour, minNoticeHours } = calendar;
        const free = freeTime(calendar, daysCovering(from, until));
        this.add({ id, name, subjects, levels, ratePerHour, minNoticeHours, free });
      }
    }
    this.loaded = { snapshot, from };
  }
}

const directories = new WeakMap<Pool, Directory>();

/** Not for use inside a transaction, whose uncommitted changes would be cached. */
export function readDirectory(services: Services & { inTransaction?: never }) {
  let directory = directories.get(services.pool);
  if (!directory) directories.set(services.pool, (directory = new Directory()));
  return directory.read(services);
}

const CATCH_UP_MS = 1000;

/** Until the server stops. Otherwise the first search after a start, or after the daily job, would wait for every tutor. */
export async function keepDirectoryCurrent(services: Services) {
  while (!services.stopping.aborted) {
    // The next search meets the same failure, and reports it.
    await readDirectory(services).catch(() => undefined);
    await sleep(CATCH_UP_MS, undefined, { signal: services.stopping }).catch(() => undefined);
  }
}
