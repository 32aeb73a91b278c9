import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { answer } from './answer';
import { demoFeed } from './demo/feed';
import { createGateway, type Gateway } from './gateway';
import { readRequest } from './read-request';
import { recordedFeed } from './recorded-feed';
import { allowPreflight, respond } from './respond';
import type { LoggedRequest, Reply, Script, StandIn } from './stand-in';
import type { Endpoint, Feed } from './wire';

interface Options {
  readonly port?: number;
  readonly host?: string;
}
interface State {
  readonly scripts: Map<Endpoint | 'all' | null, Script>;
  readonly gateway: Gateway;
  readonly feed: Feed;
  readonly now: () => number;
}

const freshState = (): State => ({
  scripts: new Map(),
  gateway: createGateway(),
  feed: demoFeed,
  now: () => Date.now(),
});

export async function startStandIn({
  port: wantedPort = 0,
  host = '127.0.0.1',
}: Options = {}): Promise<StandIn> {
  const requests: LoggedRequest[] = [];
  const open = new Set<ServerResponse>();
  let state = freshState();

  function replyTo(request: LoggedRequest, key: unknown): Reply {
    const refusal = state.gateway(key, request.at);
    if (refusal) return { status: refusal };
    for (const target of ['all', request.endpoint] as const) {
      const script = state.scripts.get(target);
      const reply = typeof script === 'function' ? script(request) : script;
      if (reply) return reply;
    }
    return {};
  }

  async function serve(
    incoming: IncomingMessage,
    response: ServerResponse
  ): Promise<void> {
    if (incoming.method === 'OPTIONS')
      return allowPreflight(incoming, response);
    const request = readRequest(incoming, state.now());
    requests.push(request);
    const key = incoming.headers.api_key ?? request.query.api_key;
    const reply = replyTo(request, key);
    const result = answer(state.feed, request, reply);
    if (await respond(response, result, reply)) request.status = result.status;
  }

  const server = createServer((incoming, response) => {
    open.add(response);
    response.on('close', () => open.delete(response));
    serve(incoming, response).catch((error: unknown) => {
      response.destroy();
      console.error(`The stand-in could not answer ${incoming.url}`, error);
    });
  });
  await once(server.listen(wantedPort, host), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    port,
    requests,
    script(endpoint, reply): void {
      state.scripts.set(endpoint, reply);
    },
    replay(folder): void {
      state = { ...state, feed: recordedFeed(folder) };
    },
    setClock(now): void {
      state = { ...state, now };
    },
    reset(): void {
      state = freshState();
      requests.length = 0;
      for (const response of open) {
        if (!response.writableEnded) response.destroy();
      }
    },
    close: (): Promise<void> =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
