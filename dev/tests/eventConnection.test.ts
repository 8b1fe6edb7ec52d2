import { EventConnection } from '@/api/EventConnection';
import { listEvents } from '@/api/generated';
import { serverMessages } from '@/services/push/serverMessages';
import { useSignInState } from '@/store/signInState';
import { FakeWebSocket } from './support/FakeWebSocket';
import { buildAccount } from './support/sampleRecords';

jest.mock('@/api/generated');
jest.useFakeTimers();
globalThis.WebSocket = FakeWebSocket;

let connection;
let messages;
let unsubscribe;

function buildBatch(sequences, latestSequence = sequences.at(-1) ?? 0) {
  return { items: sequences.map((sequence) => ({ sequence })), latest_sequence: latestSequence };
}

beforeEach(() => {
  listEvents.mockReset().mockResolvedValue(buildBatch([]));
  useSignInState.setState({ accessToken: 'token', account: buildAccount('owner'), eventCursor: 0 });
  messages = [];
  unsubscribe = serverMessages.onMessage(({ events }) =>
    messages.push(events.map(({ sequence }) => sequence)),
  );
  connection = new EventConnection('https://api.example.com');
  connection.open();
});

afterEach(() => {
  connection.close();
  unsubscribe();
});

it('does not poll while the socket delivers', async () => {
  FakeWebSocket.latest.deliverBatch(buildBatch([]));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(listEvents).not.toHaveBeenCalled();
});

it('polls every 5 seconds without a socket', async () => {
  await jest.advanceTimersByTimeAsync(20_000);

  expect(listEvents).toHaveBeenCalledTimes(4);
});

it('replaces a socket that misses its heartbeat', async () => {
  const silentSocket = FakeWebSocket.latest;
  silentSocket.deliverBatch(buildBatch([]));

  await jest.advanceTimersByTimeAsync(32_000);

  expect(FakeWebSocket.latest).not.toBe(silentSocket);
});

it('loses no alert across a reconnect', async () => {
  FakeWebSocket.latest.deliverBatch(buildBatch([1]));
  FakeWebSocket.latest.close();
  await jest.advanceTimersByTimeAsync(2_000);

  const { after_sequence } = FakeWebSocket.latest.acceptSubscription();
  FakeWebSocket.latest.deliverBatch(buildBatch([1, 2, 3].slice(after_sequence)));

  expect(messages).toEqual([[1], [2, 3]]);
});

it('makes one message of a catch-up that takes several pages', async () => {
  listEvents.mockResolvedValueOnce(buildBatch([1, 2], 3)).mockResolvedValueOnce(buildBatch([3]));

  await jest.advanceTimersByTimeAsync(5_000);

  expect(messages).toEqual([[1, 2, 3]]);
});
