import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type FaultyLink = Awaited<ReturnType<typeof startProxy>>;

/** One direction of one connection. Bytes keep their order whatever the delay does; null is its end. */
type Lane = { to: Socket; queue: { due: number; bytes: Buffer | null }[]; timer?: NodeJS.Timeout };
type Connection = { lanes: Lane[]; lost: boolean };

/** Bad Wi-Fi between a device and the server. Give the device this `url` in place of the server's. */
export async function startProxy(serverUrl: string) {
  const target = new URL(serverUrl);
  const connections = new Set<Connection>();
  let mode: 'open' | 'stalled' | 'blackedOut' | 'cut' = 'open';
  let delayMs = 0;
  let bytesCarried = 0;

  function drop(connection: Connection) {
    for (const lane of connection.lanes) {
      clearTimeout(lane.timer);
      lane.to.destroy();
    }
    connections.delete(connection);
  }

  function deliver(connection: Connection, lane: Lane) {
    clearTimeout(lane.timer);
    if (connection.lost || mode === 'stalled') return;
    for (let next = lane.queue[0]; next; next = lane.queue[0]) {
      if (next.due > performance.now()) {
        lane.timer = setTimeout(deliver, next.due - performance.now(), connection, lane);
        return;
      }
      lane.queue.shift();
      if (next.bytes) lane.to.write(next.bytes);
      else lane.to.destroySoon();
    }
    if (connection.lanes.every(({ to }) => to.destroyed)) connections.delete(connection);
  }

  function relay(connection: Connection, from: Socket, to: Socket) {
    const lane: Lane = { to, queue: [] };
    connection.lanes.push(lane);
    const carry = (bytes: Buffer | null) => {
      bytesCarried += bytes?.length ?? 0;
      lane.queue.push({ due: performance.now() + delayMs, bytes });
      deliver(connection, lane);
    };
    from.on('data', carry);
    from.on('close', () => carry(null));
    // A reset is followed by `close`, which passes it on.
    from.on('error', () => from.destroy());
  }

  const listener = createServer({ noDelay: true }, (device) => {
    if (mode === 'cut') return void device.destroy();
    const server = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    const connection: Connection = { lanes: [], lost: mode === 'blackedOut' };
    connections.add(connection);
    relay(connection, device, server);
    relay(connection, server, device);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Payload in both directions since the start. */
    bytesCarried: () => bytesCarried,
    /** Holds every byte this long, each way. */
    delay(ms: number) {
      delayMs = ms;
    },
    /** Silence with nothing closed. What was held back arrives after `restore`. */
    stall() {
      mode = 'stalled';
    },
    /** Silence with nothing closed, from which no connection recovers: only those made after `restore` work. */
    blackOut() {
      mode = 'blackedOut';
      for (const connection of connections) connection.lost = true;
    },
    /** Closes every connection, losing what was under way, and refuses new ones until `restore`. */
    cut() {
      mode = 'cut';
      connections.forEach(drop);
    },
    restore() {
      mode = 'open';
      delayMs = 0;
      for (const connection of connections) connection.lanes.forEach((lane) => deliver(connection, lane));
    },
    async close() {
      connections.forEach(drop);
      await once(listener.close(), 'close');
    },
  };
}
