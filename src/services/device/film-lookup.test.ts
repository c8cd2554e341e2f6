import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { filmLookup } from './film-lookup';

let server: Server | undefined;

/** Starts a loopback server and returns a poster URL on it. */
async function startServer(handleRequest: RequestListener): Promise<string> {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/poster.jpg`;
}

beforeEach(() => {
  // In Node, axios would send the requests to any proxy that the environment names.
  jest.replaceProperty(process, 'env', { ...process.env, no_proxy: '*', npm_config_no_proxy: '*' });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server?.closeAllConnections();
  server?.close();
});

test('is unavailable', () => {
  expect(filmLookup.isAvailable).toBe(false);
});

test('rejects a search', async () => {
  await expect(filmLookup.search('Heat')).rejects.toThrow('provider');
});

test('downloads every byte value unchanged', async () => {
  const expectedBytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const url = await startServer((_, response) => response.end(expectedBytes));

  expect(await filmLookup.posterBytes(url)).toEqual(expectedBytes);
});

test.each([404, 500])('rejects a response with status %d', async (status) => {
  const url = await startServer((_, response) => response.writeHead(status).end('Error page'));

  await expect(filmLookup.posterBytes(url)).rejects.toMatchObject({ status });
});

test('rejects after 8 s without a response', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const url = await startServer(() => jest.advanceTimersByTime(8_000));

  await expect(filmLookup.posterBytes(url)).rejects.toThrow('timeout of 8000ms exceeded');
});
