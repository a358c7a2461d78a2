import express, { type Router } from 'express';
import { authenticate } from './accounts/sessions';
import { calendarRouter } from './exports/calendarFeed';
import { downloadRouter } from './exports/downloads';
import { handlers } from './handlers';
import { unsubscribeRouter } from './notices/subscriptions';
import { officeRouter } from './office/router';
import { apiRouter } from './platform/api';
import type { Services } from './platform/context';
import { answerFailures, logRequests, securityHeaders } from './platform/http';
import { notFound } from './platform/refusal';
import { webAppRouter } from './platform/webApp';

export interface SiteOptions {
  /** How many proxies stand in front, and so how much of X-Forwarded-For to believe. */
  trustedProxies?: number;
  /** A web export of the app. */
  webRoot?: string;
  /** The entry point's own routes, such as a card processor's webhook. */
  moreRoutes?: (services: Services) => Router;
}

/** Everything that the server answers over HTTP. */
export function createSite(services: Services, { trustedProxies = 0, webRoot, moreRoutes }: SiteOptions) {
  const site = express().disable('etag').set('trust proxy', trustedProxies);
  site.use(logRequests(services), securityHeaders(services));

  site.get('/health', async (_request, response) => {
    const healthy = await services.pool.query('select 1').then(
      () => true,
      () => false,
    );
    response.status(healthy ? 200 : 503).json({ status: healthy ? 'ok' : 'database unreachable' });
  });
  site.use('/calendar', calendarRouter(services));
  site.use('/download', downloadRouter(services));
  site.use('/unsubscribe', unsubscribeRouter(services));
  site.use(officeRouter(services));
  site.use(apiRouter(services, handlers, authenticate));
  if (moreRoutes) site.use(moreRoutes(services));
  if (webRoot) site.use(webAppRouter(webRoot));

  site.use((_request, _response, next) => next(notFound('page')));
  return site.use(answerFailures(services));
}
