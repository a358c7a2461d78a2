import { createHash } from 'node:crypto';
import compression from 'compression';
import express from 'express';
import { appAssetsFolder } from '../../paths';
import { OFFICE } from '../links';
import { formStyles } from './styles/forms';
import { frameStyles } from './styles/frame';
import { partStyles } from './styles/parts';
import { theme } from './styles/theme';

const stylesheet = theme + frameStyles + partStyles + formStyles;

export const ASSETS = `${OFFICE}/assets`;
export const stylesheetUrl = `${ASSETS}/${createHash('sha256').update(stylesheet).digest('hex').slice(0, 12)}.css`;

/** The style sheet, and the app's own fonts and logo. */
export const assetRouter = () =>
  express
    .Router()
    .use(ASSETS, compression())
    .get(stylesheetUrl, (_request, response) =>
      response.type('css').set('Cache-Control', 'public, max-age=31536000, immutable').send(stylesheet),
    )
    .use(ASSETS, express.static(appAssetsFolder, { maxAge: '7d', redirect: false }));
