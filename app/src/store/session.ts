import { routes, type Output, type User } from '@chalkhour/contract';
import { createContext, use } from 'react';
import { z } from 'zod';
import { stored } from '@/services/stored';
import { createStore } from './createStore';
import { toast } from './toast';

type Session = Output<'signIn'>;

const saved = stored('session', routes.signIn.output);
export const session = createStore<Session | null>(saved.read());

export function startSession(next: Session) {
  saved.write(next);
  session.set(next);
}

// Another browser tab may have signed in as someone else since.
const savedIsOurs = () => saved.read()?.token === session.get()?.token;

export function updateUser(user: User) {
  const present = session.get();
  if (present?.user.id !== user.id || JSON.stringify(present.user) === JSON.stringify(user)) return;
  if (savedIsOurs()) saved.write({ ...present, user });
  session.set({ ...present, user });
}

/** The tokens of sessions that have ended here and not yet on the server. */
export const leftOpen = stored('left open', z.array(z.string()));

export function endSession() {
  const tokens = leftOpen.read();
  if (savedIsOurs()) localStorage.clear();
  if (tokens) leftOpen.write(tokens);
  toast.set(null);
  session.set(null);
}

export const MeContext = createContext<User | undefined>(undefined);

export function useMe() {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}

export const hasOwnWallet = (user: User) => user.role === 'parent' || user.schedulingMode === 'self';
