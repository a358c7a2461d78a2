import type { ErrorRequestHandler, Request, Response } from 'express';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Context, Services } from '../platform/context';
import { asRefusal } from '../platform/http';
import { TooOften } from '../platform/rateLimits';
import { forgetShown, type Session } from './access/sessions';
import { ViewContext, type View } from './desk';
import { to } from './links';
import type { Shown } from './routes';
import { countWaiting } from './today/waiting';
import { Entrance, Layout } from './ui/Layout';

export const queryOf = ({ originalUrl }: Request) => new URLSearchParams(/\?.*/.exec(originalUrl)?.[0]);

const asHtml = (document: VNode) => `<!doctype html>${render(document)}`;

export function sendHtml(response: Response, view: View, document: VNode) {
  const refusal = view.refused?.refusal;
  if (refusal instanceof TooOften) response.set('Retry-After', String(refusal.retryAfterSeconds));
  response
    .status(refusal?.status ?? 200)
    .send(asHtml(<ViewContext.Provider value={view}>{document}</ViewContext.Provider>));
}

export async function sendPage(ctx: Context, response: Response, session: Session, view: View, shown: Shown) {
  await forgetShown(ctx, session);
  sendHtml(response, view, <Layout session={session} waiting={await countWaiting(ctx)} {...shown} />);
}

/** Needs no database, which may be what failed. */
export const showFailure =
  (services: Services): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    // A download that its reader stopped is nobody's failure.
    if ((error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE') return;
    const { status, message } = asRefusal(services, error);
    if (response.headersSent) return void response.destroy();
    response.status(status).send(
      asHtml(
        <Entrance title={status === 404 ? 'Not found' : 'That did not work'}>
          <p>{message}</p>
          <a className="button" href={to.today}>
            Back to the office
          </a>
        </Entrance>,
      ),
    );
  };
