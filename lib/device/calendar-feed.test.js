import { createServer } from 'node:http';
import { fetchCalendar } from './calendar-feed';

const FEED = JSON.stringify([{ date: '2027-01-15', name: 'पोंगल', type: 'festival' }]);
let server;
let requests;

async function serve(reply) {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    reply(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  process.env.EXPO_PUBLIC_CALENDAR_URL = `http://127.0.0.1:${server.address().port}/calendar/{year}.json`;
}

const problem = () => fetchCalendar(2027).catch((error) => error.problem);

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('sends one bare GET for the year, and reads a reply split inside a letter', async () => {
  const bytes = Buffer.from(`\ufeff${FEED}`);
  await serve((response) =>
    response.write(bytes.subarray(0, 34), () => setTimeout(() => response.end(bytes.subarray(34)), 20)),
  );
  expect(await fetchCalendar(2027)).toMatchObject([{ date: '2027-01-15', name: 'पोंगल' }]);
  expect(requests.map(({ method, url, headers }) => [method, url, headers.cookie, headers.referer])).toEqual([
    ['GET', '/calendar/2027.json', undefined, undefined],
  ]);
});

test.each([
  ['a 404', (response) => response.writeHead(404).end(FEED), 'offline'],
  ['a 500', (response) => response.writeHead(500).end(), 'offline'],
  ['a dropped connection', (response) => response.write('[', () => response.destroy()), 'offline'],
  ['a login page', (response) => response.end('<!doctype html><p>Sign in'), 'not-a-calendar'],
  ['no content', (response) => response.writeHead(204).end(), 'not-a-calendar'],
  ['cut-off JSON', (response) => response.end(FEED.slice(0, 20)), 'cut-off'],
  ['over 1 MB, before it ends', (response) => response.write(' '.repeat(1024 * 1024 + 1)), 'too-large'],
])('%s is refused', async (_, reply, expected) => {
  await serve(reply);
  expect(await problem()).toBe(expected);
});

test.each([
  ['the reply', () => {}],
  ['the body', (response) => response.write('[')],
])('gives up after 10 seconds of waiting for %s', async (_, reply) => {
  const realPause = (
    (timer) => () =>
      new Promise((resolve) => timer(resolve, 100))
  )(setTimeout);
  await serve(reply);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  let outcome = 'waiting';
  const done = problem().then((result) => (outcome = result));
  while (requests.length === 0) await realPause();
  jest.advanceTimersByTime(9999);
  await realPause();
  expect(outcome).toBe('waiting');
  jest.advanceTimersByTime(1);
  expect(await done).toBe('offline');
});
