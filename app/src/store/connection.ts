import { createStore } from './createStore';

/** True from a request that got no answer until one that does. */
export const offline = createStore(false);

/** Rises whenever what the app shows may be out of date. */
export const generation = createStore(0);
export const refreshAll = () => generation.set(generation.get() + 1);
