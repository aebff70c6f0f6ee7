import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

const KEY = '0123456789abcdef0123456789abcdef';
const TOKEN = 'kq3Zx8_LmP0aVt-7RbYc2NdWe5HgJs9U';

// Where Bugsnag would keep the reports that it could not send.
const mockEnqueue = jest.fn();
jest.mock('@bugsnag/delivery-expo/queue', () =>
  jest.fn(() => ({ init() {}, peek: async () => null, enqueue: mockEnqueue })),
);

let server, endpoint, reports, reportCrashes, handlerBefore;

beforeEach(async () => {
  reports = [];
  server = createServer(async (request, response) => {
    reports.push({ key: request.headers['bugsnag-api-key'], body: await json(request) });
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  endpoint = `http://127.0.0.1:${server.address().port}`;

  let handler;
  handlerBefore = new Promise((resolve) => (handler = resolve));
  global.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  jest.resetModules();
  ({ reportCrashes } = require('@/src/crashes/reportCrashes'));
  // Expo replaces `fetch` with a native one; Node's own reaches the local server.
  global.fetch = runInThisContext('fetch');
});

afterEach(() => server.close());

/** Resolves once the error has gone on to React Native's own handler. */
function crash(message) {
  global.ErrorUtils.getGlobalHandler()(new Error(message), true);
  return handlerBefore;
}

test('an unhandled error is reported without the token in it', async () => {
  reportCrashes(KEY, endpoint);
  await crash(`GET /links/control/${TOKEN} failed`);

  expect(reports).toHaveLength(1);
  expect(reports[0].key).toBe(KEY);
  expect(reports[0].body.events[0]).toMatchObject({
    unhandled: true,
    exceptions: [{ errorClass: 'Error', message: 'GET /links/control/[REDACTED] failed' }],
  });
  expect(JSON.stringify(reports)).not.toContain(TOKEN);
});

test('a report that cannot be sent is dropped', async () => {
  await once(server.close(), 'close');
  reportCrashes(KEY, endpoint);

  expect((await crash('lost')).message).toBe('lost');
  expect(mockEnqueue).not.toHaveBeenCalled();
});

test('nothing is reported without a key', async () => {
  reportCrashes('', endpoint);
  await crash('private');

  expect(reports).toEqual([]);
});
