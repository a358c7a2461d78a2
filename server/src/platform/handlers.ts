import type { Output, Parsed, Role, RouteName, Routes } from '@chalkhour/contract';
import type { Context } from './context';

/** Whoever sent a request, signed in or not. */
export interface Visitor {
  address: string;
  /** From `Idempotency-Key`, with a digest of what was asked. */
  request?: { key: string; fingerprint: string };
}

/** As much of a user as decides what they may see. */
export interface Viewer {
  id: string;
  role: Role;
  suspended: boolean;
}

export interface Caller extends Visitor, Viewer {
  name: string;
  timezone: string;
  sessionId: string;
}

/** A reply before JSON, where an instant may still be a Date. */
export type Unsent<Shape> = Shape extends string
  ? string extends Shape
    ? string | Date
    : Shape
  : Shape extends object
    ? { [Key in keyof Shape]: Unsent<Shape[Key]> }
    : Shape;

export type Handlers = {
  [Name in RouteName]: (
    ctx: Context,
    caller: Routes[Name]['access'] extends 'public' ? Visitor : Caller,
    input: Parsed<Name>,
  ) => Promise<Unsent<Output<Name>>>;
};
