import axios from 'axios';
import { fakeApi } from './fakeApi';

axios.defaults.adapter = async (config) => {
  const { method = 'get', url = '', data, headers, timeout } = config;
  const answer = fakeApi.answer({
    method: method.toUpperCase(),
    url,
    body: data && JSON.parse(data),
    key: headers['Idempotency-Key'],
  });
  const expiry = new Promise<never>((_, reject) => setTimeout(() => reject(new Error('timeout')), timeout));
  const { status, body } = await Promise.race([answer, expiry]);
  return { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
};

// SQLite is native code. The browser tests cover the cache, and these show that the app works without one.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => Promise.reject(new Error('no SQLite under jest')) }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const items = new Map();
Object.assign(globalThis, {
  localStorage: {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    clear: () => items.clear(),
  },
});
