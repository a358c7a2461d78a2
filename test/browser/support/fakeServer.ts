import { join } from 'node:path';
import type { User } from '@chalkhour/contract';
import type { Browser } from 'playwright-core';
import { cannedNow } from '../../app/support/canned';
import { createFakeApi } from '../../app/support/fakeApi';
import { openPhone, type PhoneOptions } from './phone';

// Every request is answered before it leaves the browser, so nothing listens here.
const origin = 'http://localhost';

interface Options extends Partial<PhoneOptions> {
  user?: User;
  /** Changes the text of every answer. */
  rewrite?(json: string): string;
}

/** The web build on the fake API, whose switches give states that the real server cannot be held in. */
export async function openOnFakeApi(
  browser: Browser,
  webRoot: string,
  { user, rewrite = (json) => json, ...options }: Options,
) {
  const api = createFakeApi();
  api.replies.getMe = user;
  const localStorage = user ? [{ name: 'session', value: rewrite(JSON.stringify({ token: 'canned', user })) }] : [];
  const phone = await openPhone(browser, origin, {
    now: cannedNow,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });

  await phone.context.route('**', async (route, request) => {
    const { pathname, search } = new URL(request.url());
    if (request.isNavigationRequest()) return route.fulfill({ path: join(webRoot, 'index.html') });
    if (/^\/(_expo|assets|favicon)/.test(pathname))
      return route.fulfill({ path: join(webRoot, decodeURIComponent(pathname)) });
    if (pathname === '/dev/push') return route.fulfill({ json: { items: [] } });
    await api.answer({ method: request.method(), url: pathname + search, body: request.postDataJSON() }).then(
      ({ status, body }) =>
        route.fulfill({ status, contentType: 'application/json', body: rewrite(JSON.stringify(body) ?? '') }),
      (error) => (api.offline ? route.abort() : Promise.reject(error)),
    );
  });
  return { ...phone, api };
}
