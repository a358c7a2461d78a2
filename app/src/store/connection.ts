import { createStore } from './createStore';

/** True from a request that got no answer until one that does. */
export const offline = createStore(false);

/** Moves on whenever what the app knows may be out of date: only what is on screen, or its offline copy as well. */
export const generation = createStore({ count: 0, everything: true });

const advance = (everything: boolean) => generation.set({ count: generation.get().count + 1, everything });
export const refreshShown = () => advance(false);
export const refreshAll = () => advance(true);
