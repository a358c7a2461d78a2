import { z } from 'zod';
import { terms } from './limits';
import { anyRole, noContent, nothing, roles, type Route } from './route';
import { currentPassword, email, filledText, level, newPassword, personName, timezone } from './values';

export const schedulingMode = z.enum(['self', 'parent', 'delegated']);
export type SchedulingMode = z.infer<typeof schedulingMode>;

export const person = z.object({ id: z.string(), name: z.string() });

export const user = person.extend({
  role: z.enum(roles),
  email: z.string(),
  emailNotes: z.boolean(),
  emailNotices: z.boolean(),
  /** False until either email switch has been set for the present address. */
  emailAsked: z.boolean(),
  pushOn: z.boolean(),
  timezone: z.string(),
  createdAt: z.string(),
  // The rest is a student's, and null or empty for other roles.
  level: z.string().nullable(),
  schedulingMode: schedulingMode.nullable(),
  parents: z.array(person),
  linkCode: z.string().nullable(),
  linkCodeExpiresAt: z.string().nullable(),
  /** Why this student cannot book, or null when they can. */
  whyNotBook: z.string().nullable(),
});
export type User = z.infer<typeof user>;

const signedIn = z.object({ token: z.string(), user });

/** What deleting an account or a link would undo. */
export const leavingCost = z.object({ lessons: z.int(), credits: z.int(), series: z.int() });

export const accountRoutes = {
  signUp: {
    summary: 'Create an account',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.object({
      email,
      password: newPassword,
      name: personName,
      role: z.enum(roles, 'Choose parent, student or tutor'),
      timezone: timezone.optional(),
    }),
    output: signedIn,
    status: 201,
  },
  signIn: {
    summary: 'Start a session',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: z.object({ email, password: currentPassword }),
    output: signedIn,
  },
  signOut: {
    summary: 'End this session',
    method: 'POST',
    path: '/auth/logout',
    access: anyRole,
    input: nothing,
    ...noContent,
  },
  requestResetCode: {
    summary: 'Email a code that resets the password, if the address has an account',
    method: 'POST',
    path: '/auth/reset-code',
    access: 'public',
    input: z.object({ email }),
    ...noContent,
  },
  resetPassword: {
    summary: 'Set a new password with an emailed code, and end every other session',
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    input: z.object({
      email,
      code: z
        .string('Enter the code')
        .overwrite((code) => code.replace(/\s/g, ''))
        .regex(
          new RegExp(`^\\d{${terms.resetCodeLength}}$`),
          `Enter the ${terms.resetCodeLength} digits from the email`,
        ),
      password: newPassword,
    }),
    output: signedIn,
  },
  getMe: { summary: 'The signed-in user', method: 'GET', path: '/me', access: anyRole, input: nothing, output: user },
  updateMe: {
    summary: 'Change the profile or a switch',
    method: 'PATCH',
    path: '/me',
    access: anyRole,
    input: z
      .object({
        name: personName,
        level,
        emailNotes: z.boolean(),
        emailNotices: z.boolean(),
        pushOn: z.boolean(),
        timezone,
      })
      .partial(),
    output: user,
  },
  changePassword: {
    summary: 'Set a new password, and end every other session',
    method: 'POST',
    path: '/me/password',
    access: anyRole,
    input: z.object({ password: currentPassword, newPassword }),
    ...noContent,
  },
  changeEmail: {
    summary: 'Change the address, which turns both email switches off',
    method: 'POST',
    path: '/me/email',
    access: anyRole,
    input: z.object({ email, password: currentPassword }),
    output: user,
  },
  setPushToken: {
    summary: 'Keep a push token for as long as this session',
    method: 'PUT',
    path: '/me/push-token',
    access: anyRole,
    input: z.object({ token: filledText(500, 'Give a token') }),
    ...noContent,
  },
  previewDeletion: {
    summary: 'What deleting the account would cancel and forfeit',
    method: 'GET',
    path: '/me/deletion',
    access: anyRole,
    input: nothing,
    output: leavingCost.extend({
      creditsLeft: z.int(),
      /** Children with no login and no other parent, whose accounts go with this one. */
      children: z.array(z.string()),
      whyNot: z.string().nullable(),
    }),
  },
  deleteAccount: {
    summary: 'Delete the account',
    method: 'POST',
    path: '/me/deletion',
    access: anyRole,
    input: z.object({ password: currentPassword }),
    ...noContent,
  },
} as const satisfies Record<string, Route>;
