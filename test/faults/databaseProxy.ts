import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Matches the statements whose lost reply leaves the client unsure of their effect. */
export const STATEMENT_PATTERNS = {
  begin: /begin\0/,
  commit: /commit\0/,
  fetchJobs: /get_job/,
  completeJobs: /complete_job/,
};

interface ReplyFilter {
  statement: RegExp;
  reply: RegExp;
  onDrop(): void;
}

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A loopback TCP proxy for `databaseUrl`. Its faults affect only its own connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const upstreamByClient = new Map<Socket, Socket>();
  const halfOpenClients = new WeakSet<Socket>();
  let isAvailable = true;
  let replyFilter: ReplyFilter | undefined;

  function forwardConnection(client: Socket) {
    const upstream = connect({
      host: hostname,
      port: Number(port) || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    let lastRequest = Buffer.alloc(0);
    upstreamByClient.set(client, upstream);
    client.on('data', request => {
      lastRequest = request;
      upstream.write(request);
    });
    upstream.on('data', reply => {
      if (
        replyFilter?.statement.test(String(lastRequest)) &&
        replyFilter.reply.test(String(reply))
      ) {
        replyFilter.onDrop();
        replyFilter = undefined;
        client.destroy();
      } else {
        client.write(reply);
      }
    });
    client.on('close', () => {
      upstreamByClient.delete(client);
      upstream.destroy();
    });
    upstream.on('close', () => {
      if (!halfOpenClients.has(client)) {
        client.end();
      }
    });
    // Every error is followed by 'close'.
    client.on('error', () => {});
    upstream.on('error', () => {});
  }

  function cutConnections() {
    upstreamByClient.forEach((_upstream, client) => client.destroy());
  }

  const server = createServer({ noDelay: true }, client =>
    isAvailable ? forwardConnection(client) : client.resetAndDestroy(),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: proxyUrl.href,
    cutConnections,
    /** Lets the next matching statement execute, closes its connection instead of replying, and then resolves. */
    dropNextReply(statement: RegExp, reply = /./) {
      return new Promise<void>(resolve => {
        replyFilter = { statement, reply, onDrop: resolve };
      });
    },
    /** Closes the database's side of every connection without telling the client, as a failover does. */
    makeConnectionsHalfOpen() {
      upstreamByClient.forEach((upstream, client) => {
        halfOpenClients.add(client);
        upstream.destroy();
      });
    },
    /** Cuts every connection, and refuses new ones until `action` settles. */
    async withOutage<Result>(action: () => Promise<Result>) {
      isAvailable = false;
      cutConnections();
      try {
        return await action();
      } finally {
        isAvailable = true;
      }
    },
    async close() {
      server.close();
      cutConnections();
      await once(server, 'close');
    },
  };
}
