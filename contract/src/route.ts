import { z } from 'zod';
import { id } from './values';

export const roles = ['parent', 'student', 'tutor'] as const;
export type Role = (typeof roles)[number];

export const anyRole = roles;
export const family = ['parent', 'student'] as const;

export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: 'public' | readonly Role[];
  /** Fields named in the path travel there; the rest in the query of a GET, or else the JSON body. */
  input: z.ZodObject;
  output: z.ZodType;
  /** 200 unless given. */
  status?: 201 | 204;
}

export const nothing = z.object({});
export const byId = z.object({ id });
export const paged = z.object({ cursor: z.string().max(1000).optional() });
export const noContent = { output: z.void(), status: 204 } as const;
export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const refusal = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusal>;
