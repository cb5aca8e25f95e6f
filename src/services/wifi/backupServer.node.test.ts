import net from 'node:net';
import fc from 'fast-check';
import { createServer, tcp } from '@test/fakes/react-native-tcp-socket';
import { exchange, request, requestText, until } from '@test/http';
import { startBackupServer } from './backupServer';

const CODE = { 'X-Code': '012345' };
let url, stop, handlers, onFailure;

function start(onListening) {
  handlers = {
    download: jest.fn(async () => ({ name: 'backup.json', json: '{"name":"Zoë 💪"}' })),
    upload: jest.fn(async () => true),
  };
  onFailure = jest.fn();
  const options = { host: '127.0.0.1', code: '012345', handlers, onListening, onFailure };
  stop = startBackupServer({ server: createServer(), ...options });
}

const allClosed = () => until(() => tcp.servers.size + tcp.sockets.size === 0);

beforeEach(async () => {
  jest.useFakeTimers();
  tcp.packetBytes = Infinity;
  url = await new Promise(start);
});

afterEach(async () => {
  stop();
  await allClosed();
});

test('only the page is served without the code', async () => {
  expect((await request(url, 'GET /')).body).toContain('Download backup');
  expect((await request(url, 'GET /backup')).status).toBe(401);
  expect((await request(url, 'POST /backup', { 'X-Code': '12345' }, '{}')).status).toBe(401);
  expect((await request(url, 'GET /other', CODE)).status).toBe(404);
  expect(handlers.download).not.toHaveBeenCalled();
  expect(handlers.upload).not.toHaveBeenCalled();
  expect(await request(url, 'GET /backup', CODE)).toEqual({ status: 200, body: '{"name":"Zoë 💪"}' });
});

test('five wrong codes stop the server', async () => {
  const replies = [];
  for (let tries = 0; tries < 5; tries++)
    replies.push(await request(url, 'GET /code', { 'X-Code': '000000' }));
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401, 403]);
  expect(replies[3].body).toBe('Wrong code. 1 attempt left.');
  expect(onFailure.mock.calls).toEqual([['Sharing stopped after 5 wrong codes.']]);
  await allClosed();
});

test.each([
  [403, { Host: 'other.example' }],
  [403, { host: 'a-second.example' }],
  [403, { Origin: 'http://other.example' }],
  [403, { Origin: 'null' }],
  [411, { 'Transfer-Encoding': 'chunked' }],
  [413, { 'Content-Length': 50_000_001 }],
  [400, { 'Content-Length': 'two' }],
  [431, { Cookie: 'x'.repeat(9000) }],
])('a request is refused with %i, even with the right code (case %#)', async (status, headers) => {
  expect((await request(url, 'POST /backup', { ...CODE, ...headers }, '{}')).status).toBe(status);
  expect(handlers.upload).not.toHaveBeenCalled();
});

test('an upload arrives whole, wherever the packets split it', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 9000 }), fc.nat(3000), async (packetBytes, repeats) => {
      tcp.packetBytes = packetBytes;
      const body = 'é日本💪'.repeat(repeats);
      expect((await request(url, 'POST /backup', CODE, body)).status).toBe(200);
      expect(Buffer.from(handlers.upload.mock.lastCall[0]).toString()).toBe(body);
    }),
    { numRuns: 40 },
  ));

test('a second upload is turned away while one waits, and stopping still answers the first', async () => {
  const { promise, resolve } = Promise.withResolvers();
  handlers.upload.mockReturnValue(promise);
  const first = request(url, 'POST /backup', CODE, '{}');
  await until(() => handlers.upload.mock.calls.length === 1);
  jest.advanceTimersByTime(120_000);
  expect((await request(url, 'POST /backup', CODE, '{}')).body).toContain('Another upload is waiting');
  stop();
  resolve(false);
  expect((await first).body).toContain('not confirmed on the phone');
});

test('a ninth connection is dropped, and idle ones are closed after 15 seconds', async () => {
  const stalled = requestText(url, 'POST /backup', { ...CODE, 'Content-Length': 9 }, '{');
  const idle = Array.from({ length: 8 }, (_, index) => exchange(url, index % 2 ? stalled : undefined));
  await until(() => tcp.sockets.size === 8);
  expect((await request(url, 'GET /')).status).toBeNaN();
  jest.advanceTimersByTime(15_000);
  await Promise.all(idle);
  expect((await request(url, 'GET /')).status).toBe(200);
  expect(handlers.upload).not.toHaveBeenCalled();
});

test('stopping closes open sockets, and works before the server is listening', async () => {
  const open = exchange(url);
  await until(() => tcp.sockets.size === 1);
  stop();
  await open;
  const onListening = jest.fn();
  start(onListening);
  stop();
  await allClosed();
  expect(onListening).not.toHaveBeenCalled();
});

test('a damaged request without the code reaches no data and leaves the server running', async () => {
  const whole = Buffer.from(requestText(url, 'POST /backup', {}, '{"meta":{}}'));
  await fc.assert(
    fc.asyncProperty(fc.nat(whole.length), fc.nat(30), fc.uint8Array(), async (at, cut, junk) => {
      const socket = net.connect(Number(new URL(url).port), '127.0.0.1');
      socket.end(Buffer.concat([whole.subarray(0, at), junk, whole.subarray(at + cut)])).resume();
      await new Promise((resolve) => socket.on('close', resolve).on('error', resolve));
    }),
    { numRuns: 300 },
  );
  expect(handlers.upload).not.toHaveBeenCalled();
  expect((await request(url, 'GET /code', CODE)).status).toBe(200);
});
