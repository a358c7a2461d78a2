import compression from 'compression';
import express from 'express';

/** Serves an Expo web export. Its bundles and assets have their hash in their name, so they never go stale. */
export const webAppRouter = (root: string) =>
  express
    .Router()
    .use(compression())
    .get(['/', '/app{/*screen}'], (_request, response) => response.sendFile('index.html', { root }))
    .get(['/_expo/*file', '/assets/*file'], express.static(root, { immutable: true, maxAge: '1y' }))
    .use(express.static(root));
