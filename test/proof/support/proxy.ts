import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy that breaks a test's own connections, and leaves what is behind it alone. */
export async function startProxy(targetUrl: string, usualPort?: number) {
  const address = new URL(targetUrl);
  const target = { host: address.hostname, port: Number(address.port || usualPort), noDelay: true };
  const connections = new Map();

  const server = createServer({ noDelay: true }, (near) => {
    if (proxy.away) return near.on('error', () => undefined).resetAndDestroy();
    const far = connect(target);
    const cut = () => [near, far].forEach((socket) => socket.destroy());
    const silence = () => [near, far].forEach((socket) => socket.unpipe().pause());
    connections.set(near, { cut, silence });
    near.on('close', () => connections.delete(near));
    for (const socket of [near, far]) socket.on('error', cut).on('close', cut);

    let losingReply = false;
    near.on('data', (request) => (losingReply ||= proxy.losesReplyTo(String(request)))).pipe(far);
    far.on('data', (reply) => {
      if (!losingReply) return near.write(reply);
      proxy.repliesLost++;
      cut();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  address.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    url: address.href.replace(/\/$/, ''),
    /** While true, new connections are reset. */
    away: false,
    /** A request that this picks goes through, and its connection is cut in place of the reply. */
    losesReplyTo: (_request: string) => false,
    repliesLost: 0,
    cutAll: () => connections.forEach(({ cut }) => cut()),
    /** Present connections stay open and carry nothing more, as after a failover. */
    silenceAll: () => connections.forEach(({ silence }) => silence()),
    stop() {
      proxy.cutAll();
      return once(server.close(), 'close');
    },
  };
  return proxy;
}
