import { toRequest } from '@chalkhour/contract';

/** A request that the typed client would not make. `path` and `body` take the place of those made from the input. */
export async function send(server: { url: string }, route, input, { token, headers, path, body } = {}) {
  const request = toRequest(route, input);
  const response = await fetch(server.url + (path ?? request.url), {
    method: request.method,
    body: request.method === 'GET' ? undefined : (body ?? JSON.stringify(request.body)),
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
  });
  return { ok: response.ok, status: response.status, headers: response.headers, text: await response.text() };
}

export async function open(url: string, method = 'GET') {
  const response = await fetch(url, { method });
  return { status: response.status, text: await response.text() };
}
