import { z } from 'zod';
import { leavingCost, person } from './accounts';
import { terms } from './limits';
import { byId, listOf, noContent, nothing, type Route } from './route';
import { credits, currentPassword, email, level, newPassword, personName } from './values';

export const child = person.extend({
  level: z.string().nullable(),
  delegated: z.boolean(),
  /** The parent who pays for what a delegated child books. */
  delegatedBy: person.nullable(),
  otherParent: person.nullable(),
  monthlyLimit: z.int().nullable(),
  hasLogin: z.boolean(),
  nextLesson: z.string().nullable(),
  /** Why this parent cannot book for the child, or null when they can. */
  whyNotBook: z.string().nullable(),
  actions: z.array(z.enum(['delegate', 'invite', 'giveLogin', 'edit', 'unlink', 'delete'])),
});
export type Child = z.infer<typeof child>;

const issuedCode = z.object({ linkCode: z.string(), linkCodeExpiresAt: z.string() });

const linkCode = z
  .string('Enter the code')
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${terms.linkCodeLength}}$`),
    `A link code has ${terms.linkCodeLength} letters and digits`,
  );

export const familyRoutes = {
  createLinkCode: {
    summary: 'Make a link code, replacing the last',
    method: 'POST',
    path: '/me/link-code',
    access: ['student'],
    input: nothing,
    output: issuedCode,
  },
  listChildren: {
    summary: 'Linked children',
    method: 'GET',
    path: '/children',
    access: ['parent'],
    input: nothing,
    output: listOf(child),
  },
  linkChild: {
    summary: 'Link a child by their code',
    method: 'POST',
    path: '/children',
    access: ['parent'],
    input: z.object({ linkCode }),
    output: child,
    status: 201,
  },
  addChild: {
    summary: 'Add a child who has no email',
    method: 'POST',
    path: '/children/new',
    access: ['parent'],
    input: z.object({ name: personName, level }),
    output: child,
    status: 201,
  },
  updateChild: {
    summary: 'Delegate booking or limit it; rename a child who has no login',
    method: 'PATCH',
    path: '/children/:id',
    access: ['parent'],
    input: byId.extend({
      delegated: z.boolean().optional(),
      monthlyLimit: credits.nullable().optional(),
      name: personName.optional(),
      level: level.optional(),
    }),
    output: child,
  },
  inviteParent: {
    summary: 'Make a link code for the other parent',
    method: 'POST',
    path: '/children/:id/link-code',
    access: ['parent'],
    input: byId,
    output: issuedCode,
  },
  giveChildLogin: {
    summary: 'Give a login to a child who has none',
    method: 'POST',
    path: '/children/:id/login',
    access: ['parent'],
    input: byId.extend({ email, password: newPassword }),
    output: child,
  },
  previewUnlink: {
    summary: 'What unlinking would cancel and release',
    method: 'GET',
    path: '/children/:id/unlinking',
    access: ['parent'],
    input: byId,
    output: leavingCost.extend({ goingAhead: z.int() }),
  },
  unlinkChild: {
    summary: 'Unlink a child',
    method: 'DELETE',
    path: '/children/:id',
    access: ['parent'],
    input: byId,
    ...noContent,
  },
  deleteChild: {
    summary: 'Delete a child who has no login and no other parent',
    method: 'POST',
    path: '/children/:id/deletion',
    access: ['parent'],
    input: byId.extend({ password: currentPassword }),
    ...noContent,
  },
} as const satisfies Record<string, Route>;
