import { z } from 'zod';
import { limits } from './limits';
import { anyRole, byId, listOf, noContent, paged, roles, type Route } from './route';
import { filledText } from './values';

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(roles),
  text: z.string(),
  createdAt: z.string(),
});
export type Message = z.infer<typeof message>;

export const thread = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  tutorId: z.string(),
  tutorName: z.string(),
  lastText: z.string().nullable(),
  activeAt: z.string(),
  unread: z.boolean(),
});
export type Thread = z.infer<typeof thread>;

export const messageRoutes = {
  listThreads: {
    summary: 'Threads, latest first',
    method: 'GET',
    path: '/threads',
    access: anyRole,
    input: paged,
    output: listOf(thread),
  },
  getThread: {
    summary: 'One thread, the parents who read it, and why it takes no messages if it does not',
    method: 'GET',
    path: '/threads/:id',
    access: anyRole,
    input: byId,
    output: thread.extend({ parents: z.array(z.string()), whyNot: z.string().nullable() }),
  },
  listMessages: {
    summary: 'Messages, latest first',
    method: 'GET',
    path: '/threads/:id/messages',
    access: anyRole,
    input: byId.extend(paged.shape),
    output: listOf(message),
  },
  sendMessage: {
    summary: 'Send a message',
    method: 'POST',
    path: '/threads/:id/messages',
    access: anyRole,
    input: byId.extend({ text: filledText(limits.message, 'Write a message') }),
    output: message,
    status: 201,
  },
  readThread: {
    summary: 'Mark a thread read',
    method: 'POST',
    path: '/threads/:id/read',
    access: anyRole,
    input: byId,
    ...noContent,
  },
} as const satisfies Record<string, Route>;
