import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Settings for a server to listen on a loopback port that nothing has taken. */
export async function freeAddress() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { address, port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return { HOST: address, PORT: String(port), PUBLIC_URL: `http://${address}:${port}` };
}
