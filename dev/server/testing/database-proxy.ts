import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Runs a TCP proxy on loopback in front of the database of `setUpTestApps`, during each test. */
export function setUpDatabaseProxy(context) {
  const clientSockets = [];
  const proxy = {
    databaseUrl: '',
    /** The open connections stop forwarding without closing, as in a failover. New ones work. */
    stallConnections: () => clientSockets.forEach((socket) => socket.unpipe()),
  };
  let server;

  beforeEach(async () => {
    const url = new URL(context.databaseUrl);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    server = createServer((socket) => {
      clientSockets.push(socket);
      pipeline(socket, connect(target), socket, () => socket.destroy());
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    url.host = `127.0.0.1:${server.address().port}`;
    proxy.databaseUrl = url.toString();
  });
  afterEach(() => {
    server.close();
    clientSockets.splice(0).forEach((socket) => socket.destroy());
  });

  return proxy;
}
