import type { PushMessage } from '@chalkhour/contract';
import { AppState } from 'react-native';
import { call } from './api';

export interface PushChannel {
  requestPermission(): Promise<boolean>;
  /** The token that the server should push to, or null when there is none. */
  register(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const inboxCheckMs = 30_000;

/** Needs no push service: it reads the inbox while the app is open. */
export const inboxChannel: PushChannel = {
  requestPermission: async () => true,
  register: async () => null,
  onMessage(handler) {
    let known: Set<string> | undefined;
    let listening = true;

    async function check() {
      if (AppState.currentState === 'background') return;
      const inbox = await call('listNotices', {}).catch(() => null);
      if (!inbox || !listening) return;
      const arrived = inbox.items.filter(({ id, read }) => known && !known.has(id) && !read);
      known = new Set(inbox.items.map(({ id }) => id));
      arrived.reverse().forEach((notice) => handler(notice));
    }

    void check();
    const timer = setInterval(check, inboxCheckMs);
    return () => {
      listening = false;
      clearInterval(timer);
    };
  },
};
