import type { z } from 'zod';

/**
 * A small value that outlives the app. It is written at once, and a second browser tab can read it, neither of which
 * holds for the cache. On a phone, expo-sqlite provides `localStorage`.
 */
export function stored<Value>(key: string, schema: z.ZodType<Value>) {
  return {
    read() {
      try {
        return schema.parse(JSON.parse(localStorage.getItem(key) ?? ''));
      } catch {
        return null;
      }
    },
    write: (value: Value) => localStorage.setItem(key, JSON.stringify(value)),
    remove: () => localStorage.removeItem(key),
  };
}
