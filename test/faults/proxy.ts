import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listen, LOOPBACK } from '@lanyard/dev/server/stand-ins/listen';
import { onTestFinished } from 'vitest';

/** How the proxy treats a new connection: it forwards it, resets it, or holds it open and never responds. */
type ProxyState = 'up' | 'down' | 'hanging';

export const FAILURE_STATES: ProxyState[] = ['down', 'hanging'];

const ignoreError = () => undefined;

/** Starts a TCP proxy, for the duration of the test, in front of the loopback stand-in at `targetUrl`. */
export async function startProxy(targetUrl: string, initialState: ProxyState) {
  const { protocol, port: targetPort } = new URL(targetUrl);
  const sockets: Socket[] = [];
  let state = initialState;

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.push(socket.on('error', ignoreError));
    if (state === 'down') socket.resetAndDestroy();
    if (state === 'up') {
      pipeline(
        socket,
        connect({ host: LOOPBACK, port: Number(targetPort), noDelay: true }),
        socket,
        ignoreError,
      );
    }
  });
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    server.close();
    closeConnections();
  });

  return {
    url: `${protocol}//${LOOPBACK}:${await listen(server)}`,
    /** Acts as a restart of the service: closes the hanging connections and forwards new ones. */
    restoreService() {
      state = 'up';
      closeConnections();
    },
  };
}
