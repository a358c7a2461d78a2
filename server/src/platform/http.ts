import type { ErrorRequestHandler, RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from './context';
import { TooOften } from './rateLimits';
import { Refusal } from './refusal';

export const securityHeaders = ({ publicUrl }: Services) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The app's cache is SQLite compiled to WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
    referrerPolicy: { policy: 'same-origin' },
  });

/** Logs a route's pattern and never its URL, which can hold a token or a name. */
export const logRequests =
  ({ log }: Services): RequestHandler =>
  (request, response, next) => {
    const began = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path?: string } | undefined)?.path;
      log.info({
        method: request.method,
        route,
        status: response.statusCode,
        ms: Math.round(performance.now() - began),
      });
    });
    next();
  };

const tooLarge = () => new Refusal(413, 'too_large', 'That is too large to send.');

/** Refuses a body as soon as it is known to be too large. A parser alone would first read it to its end. */
export const bounded =
  (bytes: number, parser: RequestHandler): RequestHandler =>
  (request, response, next) => {
    if (Number(request.headers['content-length']) > bytes) return next(tooLarge());
    let left = bytes;
    const count = ({ length }: Buffer) => left >= 0 && (left -= length) < 0 && next(tooLarge());
    request.on('data', count);
    return parser(request, response, (error?: unknown) => {
      request.off('data', count);
      if (left >= 0) next(error);
    });
  };

/** Any failure as something to tell the user. Express and its parsers mark the client's mistakes with a 4xx status. */
export function asRefusal({ log }: Pick<Services, 'log'>, error: unknown) {
  if (error instanceof Refusal) return error;
  const { status = 500 } = error as { status?: number };
  if (status === 413) return tooLarge();
  if (status >= 400 && status < 500) return new Refusal(status, 'bad_input', 'The request could not be read.');
  log.error({ error }, 'a request failed');
  return new Refusal(500, 'failed', 'Something went wrong on our side. Try again.');
}

export const answerFailures =
  (services: Services): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    const { status, code, message, fields } = asRefusal(services, error);
    if (response.headersSent) return void response.destroy();
    if (error instanceof TooOften) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(status).json({ code, message, fields });
  };
