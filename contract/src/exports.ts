import { z } from 'zod';
import { anyRole, family, noContent, nothing, type Route } from './route';
import { month } from './values';

const link = z.object({ url: z.string() });

export const exportRoutes = {
  getCalendarFeed: {
    summary: 'The address of the private calendar feed, or null while it is off',
    method: 'GET',
    path: '/me/calendar-feed',
    access: anyRole,
    input: nothing,
    output: z.object({ url: z.string().nullable() }),
  },
  createCalendarFeed: {
    summary: 'Turn the feed on at a new address, revoking the last',
    method: 'POST',
    path: '/me/calendar-feed',
    access: anyRole,
    input: nothing,
    output: link,
    status: 201,
  },
  revokeCalendarFeed: {
    summary: 'Turn the feed off',
    method: 'DELETE',
    path: '/me/calendar-feed',
    access: anyRole,
    input: nothing,
    ...noContent,
  },
  linkStatement: {
    summary: "A link, good for five minutes, to a month's statement as CSV",
    method: 'POST',
    path: '/me/statement',
    access: family,
    input: z.object({ month }),
    output: link,
  },
  linkOwnData: {
    summary: "A link, good for five minutes, to all of the user's data as JSON",
    method: 'POST',
    path: '/me/data',
    access: anyRole,
    input: nothing,
    output: link,
  },
} as const satisfies Record<string, Route>;
