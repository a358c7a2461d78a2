import type { PushMessage } from '@chalkhour/contract';
import { apiUrl, newKey } from '@/services/api';
import type { PushChannel } from '@/services/push';

interface LocalPush extends PushChannel {
  tokens: string[];
  fire(message: PushMessage): void;
}

/** Records the tokens that it hands out, and delivers whatever is fired at it. */
export function localPush({ permitted = true } = {}): LocalPush {
  const tokens: string[] = [];
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    tokens,
    fire: (message) => handlers.forEach((handler) => handler(message)),
    requestPermission: async () => permitted,
    async register() {
      if (!permitted) return null;
      const token = `local-${newKey()}`;
      tokens.push(token);
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** Fires each message that the dev server has pushed to the latest token. */
export function relayFromDevServer(push: LocalPush) {
  const fired = new Set<string>();
  setInterval(async () => {
    const token = push.tokens.at(-1);
    const reply = token && (await fetch(`${apiUrl}/dev/push?token=${token}`).catch(() => null));
    if (!reply || !reply.ok) return;
    const { items }: { items: PushMessage[] } = await reply.json();
    for (const message of items.filter(({ id }) => !fired.has(id))) {
      fired.add(message.id);
      push.fire(message);
    }
  }, 2000);
}
