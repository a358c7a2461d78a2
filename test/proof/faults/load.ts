import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient, ApiRefusal } from '../../../dev/client';
import { lessonRequest } from '../../support/agency';
import { times } from '../support/size';
import { until } from '../support/until';

const CLIENTS = 6;
const PAUSE_MS = 40;

/** What the app answers with "Try again": a 5xx, or the TypeError of a fetch that lost its connection. */
const invitesRetry = (error) => error instanceof TypeError || (error instanceof ApiRefusal && error.status >= 500);

/**
 * Students who buy, book and move, and a tutor who then cancels, which emails them. Nothing they ask should be
 * refused: a write that happened twice would be, by its own first time.
 */
export class Load {
  acknowledged = { writes: 0, purchases: [], lessons: [] };
  retries = 0;
  failures = [];
  /** Sends every request this way, and not to the servers in turn. */
  via?: string;
  #turn = 0;
  #stopping = false;

  constructor(readonly cluster) {}

  async start() {
    this.tutor = await this.cluster.tutor();
    [this.offer] = (await this.tutor.api.listPackages()).items;
    const students = await Promise.all(times(CLIENTS, () => this.cluster.student()));
    this.lives = students.map((student, index) => this.#live(student, 10 + index).catch((e) => this.failures.push(e)));
  }

  async stop() {
    this.#stopping = true;
    await Promise.all(this.lives);
  }

  /** Waits until every client could have been round once more. */
  async goesOn() {
    const goal = this.acknowledged.writes + 4 * CLIENTS;
    await until(() => this.acknowledged.writes >= goal || this.failures.length > 0);
  }

  async #live(student, hour: number) {
    const { tutor, offer, acknowledged } = this;
    const order = { packageId: offer.id, method: 'card', cardToken: 'tok_ok' };
    const request = lessonRequest(student, { tutor, start: `2027-02-10T${hour}:00:00Z` });
    await this.#insist(student, 'updateMe', { emailNotices: true });
    while (!this.#stopping) {
      acknowledged.purchases.push(await this.#insist(student, 'createPurchase', order));
      const { id } = await this.#insist(student, 'createBooking', request);
      await this.#insist(student, 'moveBooking', { id, start: `2027-02-11T${hour}:00:00Z` });
      acknowledged.lessons.push(await this.#insist(tutor, 'cancelBooking', { id }));
    }
  }

  /** Tries again under the same key until there is an answer. */
  async #insist({ token }, route: string, input: object) {
    const key = randomUUID();
    const { servers } = this.cluster;
    await sleep(PAUSE_MS);
    const reply = await until(async () => {
      const url = this.via ?? servers[this.#turn++ % servers.length].url;
      try {
        return url && (await apiClient(url, token)[route](input, key));
      } catch (error) {
        if (!invitesRetry(error)) throw error;
        this.retries++;
      }
    }, PAUSE_MS);
    this.acknowledged.writes++;
    return reply;
  }
}
