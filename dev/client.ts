import { deepStrictEqual } from 'node:assert';
import { refusal, routeNames, routes, toRequest, type Input, type Output, type RouteName } from '@chalkhour/contract';

export class ApiRefusal extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    body: unknown,
  ) {
    const { code, message, fields } = refusal.parse(body);
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export type Api = { [Name in RouteName]: (input?: Input<Name>, idempotencyKey?: string) => Promise<Output<Name>> };

/** The API as typed functions. A reply with more or less in it than the contract says is an error. */
export function apiClient(baseUrl: string, token?: string) {
  const call =
    (name: RouteName) =>
    async (input: Input<RouteName> = {}, key?: string) => {
      const { method, url, body } = toRequest(name, input);
      const response = await fetch(baseUrl + url, {
        method,
        body: JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
        },
      });
      const reply: unknown = response.status === 204 ? undefined : await response.json();
      if (!response.ok) throw new ApiRefusal(response.status, reply);
      deepStrictEqual(reply, routes[name].output.parse(reply));
      return reply;
    };
  return Object.fromEntries(routeNames.map((name) => [name, call(name)])) as Api;
}
