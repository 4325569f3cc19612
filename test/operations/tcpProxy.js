import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy to `target`, the options of `net.connect`, that can simulate network faults. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let mode = 'forward';
  let transformChunk = null;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (mode === 'forward') destination.write(transformChunk?.(chunk) ?? chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return client.resetAndDestroy();
    const upstream = connect({ ...target, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: server.address().port,
    /** Closes every connection and resets new ones, like a stopped server. */
    refuseConnections() {
      mode = 'refuse';
      destroySockets();
    },
    /** Keeps connections open and discards their data, like a broken network. */
    dropPackets() {
      mode = 'drop';
    },
    /** Forwards `replacement`, which must be as long as `text`, in its place. */
    replaceText(text, replacement) {
      transformChunk = (chunk) =>
        Buffer.from(chunk.toString('latin1').replaceAll(text, replacement), 'latin1');
    },
    resumeForwarding() {
      if (mode === 'drop') destroySockets();
      mode = 'forward';
      transformChunk = null;
    },
    close() {
      destroySockets();
      return once(server.close(), 'close');
    },
  };
}
