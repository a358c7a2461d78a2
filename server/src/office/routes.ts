import type { VNode } from 'preact';
import { z } from 'zod';
import type { Context, Transaction } from '../platform/context';
import type { Cell } from '../platform/csv';
import { parseInput } from '../platform/refusal';
import type { Deed } from './audit/record';
import type { Desk } from './desk';
import { submitOnce } from './submitOnce';

export interface Shown {
  title: string;
  /** A line under the title. */
  about?: VNode | string;
  back?: { label: string; href: string };
  /** Buttons beside the title. */
  actions?: VNode | false;
  body: VNode;
}

export interface Download {
  filename: string;
  batches: AsyncIterable<Cell[][]>;
}

type Handler<Input, Answer, Within = Context> = (ctx: Within, desk: Desk, input: Input) => Promise<Answer>;

export interface Page {
  path: string;
  show: Handler<unknown, Shown | Download>;
}

export const page = <Schema extends z.ZodType>(
  path: string,
  input: Schema,
  show: Handler<z.output<Schema>, Shown | Download>,
): Page => ({ path, show: (ctx, desk, sent) => show(ctx, desk, parseInput(input, sent)) });

/** It posts to its name under its page, which is shown again if it is refused. */
export interface Action {
  page: Page;
  name: string;
  takesFile?: boolean;
  /** Gives the address to go to next. */
  submit: Handler<unknown, string>;
}

const keyed = z.object({ key: z.uuid('Reload the page and try again.') });

/** A form's handler. It runs in one transaction, at most once, and what it did goes in the audit log. */
export const action = <Schema extends z.ZodType>(
  on: Page,
  name: string,
  schema: Schema,
  act: Handler<z.output<Schema>, Deed, Transaction>,
  /** For work that must not be part of the transaction. */
  around: Partial<Record<'before' | 'after', Handler<z.output<Schema>, unknown>>> = {},
): Action => ({
  page: on,
  name,
  async submit(ctx, desk, sent) {
    const input = parseInput(schema, sent);
    const form = { ...parseInput(keyed, sent), contents: [on.path, name, input] };
    await around.before?.(ctx, desk, input);
    const next = await submitOnce(ctx, desk, form, (tx) => act(tx, desk, input));
    await around.after?.(ctx, desk, input);
    return next;
  },
});

export type OfficeRoute = Page | Action;

export const isAction = (route: OfficeRoute) => 'submit' in route;
export const pathOf = (route: OfficeRoute) => (isAction(route) ? `${route.page.path}/${route.name}` : route.path);
