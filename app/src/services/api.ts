import { refusal, routes, toRequest, type Input, type Output, type RouteName } from '@chalkhour/contract';
import axios from 'axios';
import Constants from 'expo-constants';
import { offline } from '@/store/connection';
import { endSession, session } from '@/store/session';
import { showToast } from '@/store/toast';

/** Empty in a web build that the API's own server serves. */
export const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';

// With every status accepted, axios rejects only when no answer came.
const client = axios.create({ baseURL: apiUrl, timeout: 15_000, validateStatus: null });
const gatewayStatuses = [502, 503, 504];

export class Failure extends Error {
  constructor(
    message: string,
    /** Present when the answer was a definite no. Without it, a write may or may not have happened. */
    readonly refusal?: { status: number; code: string; fields?: Record<string, string> },
  ) {
    super(message);
  }
}

export const asFailure = (error: unknown) =>
  error instanceof Failure ? error : new Failure('Something went wrong on our side.');

/** Names one action by one user, so it must be unique but need not be secret. Hermes has no `crypto`. */
export const newKey = () =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52].map((n) => Math.floor(n).toString(36)).join('-');

export async function call<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  key = newKey(),
  token = routes[name].access === 'public' ? undefined : session.get()?.token,
) {
  const route = routes[name];
  const { method, url, body } = toRequest(name, input);
  const headers = { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': method === 'GET' ? undefined : key };

  const reply = await client.request<unknown>({ method, url, headers, data: body }).catch(() => null);
  const reached = reply !== null && !gatewayStatuses.includes(reply.status);
  offline.set(!reached);
  if (!reached) throw new Failure('Chalkhour cannot be reached. Check your connection.');

  const { status, data } = reply;
  if (status < 300) return route.output.parse(status === 204 ? undefined : data) as Output<Name>;

  if (status === 401 && token && token === session.get()?.token) {
    endSession();
    showToast('Your session has ended. Sign in again.', 'problem');
  }
  const refused = status < 500 ? refusal.safeParse(data).data : undefined;
  throw refused ? new Failure(refused.message, { status, ...refused }) : asFailure(data);
}
