import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Refusal } from '../platform/refusal';
import type { agency } from '../schema';

/** Who is at work, and for which agency. */
export interface Desk {
  admin: { id: string; name: string; email: string; sessionId: string };
  agency: typeof agency.$inferSelect;
}

/** What any part of a page may need to know of the request that it answers. */
export interface View {
  /** The page's own address, also when it is shown again for a refused form. */
  path: string;
  query: URLSearchParams;
  csrf: string;
  timezone: string;
  now: Date;
  refused?: { form: string; typed: Record<string, unknown>; refusal: Refusal };
}

export const ViewContext = createContext<View>({
  path: '',
  query: new URLSearchParams(),
  csrf: '',
  timezone: 'UTC',
  now: new Date(0),
});

export const useView = () => useContext(ViewContext);
