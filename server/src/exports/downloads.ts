import { pipeline } from 'node:stream/promises';
import express from 'express';
import { z } from 'zod';
import { resumeSession } from '../accounts/sessions';
import { contextOf, type Context, type Services } from '../platform/context';
import { asCsv, asDownload } from '../platform/csv';
import type { Caller } from '../platform/handlers';
import { letterAsHtml } from '../platform/letter';
import { tokenKind } from '../platform/secrets';
import { ownDataAsJson } from './ownData';
import { statementRows } from './statement';

const LINK_SECONDS = 300;

// The phone's browser does the saving and has no session, so the link carries a brief one.
const downloadToken = tokenKind(
  'download',
  z.object({ sessionId: z.string(), month: z.string().optional() }),
  LINK_SECONDS,
);

/** A month's statement or, with no month, all of the user's data. */
export const linkDownload = async (ctx: Context, { sessionId }: Caller, { month }: { month?: string }) => ({
  url: `${ctx.publicUrl}/download/${downloadToken.sign(ctx, { sessionId, month })}`,
});

export const downloadRouter = (services: Services) =>
  express.Router().get('/:token', async (request, response) => {
    const ctx = contextOf(services);
    const claims = downloadToken.read(ctx, request.params.token);
    if (!claims) {
      return void response
        .status(404)
        .send(
          letterAsHtml({ heading: 'This link has expired', paragraphs: ['Go back to the app and download it again.'] }),
        );
    }
    const user = { ...(await resumeSession(ctx, claims.sessionId)), address: request.ip ?? '' };
    if (!claims.month) return pipeline(ownDataAsJson(ctx, user), asDownload(response, 'chalkhour-data.json'));
    const statement = asCsv(await statementRows(ctx, user, claims.month));
    asDownload(response, `chalkhour-statement-${claims.month}.csv`).send(statement);
  });
