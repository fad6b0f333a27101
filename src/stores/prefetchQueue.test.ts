import { createPrefetchQueue, PREFETCH_CONCURRENCY } from './prefetchQueue';

jest.useFakeTimers();

const REQUEST_MS = 100;

let startedItems;
let enqueueItems;

beforeEach(() => {
  startedItems = [];
  enqueueItems = createPrefetchQueue(item => {
    startedItems.push(item);
    return new Promise(resolve => setTimeout(resolve, REQUEST_MS));
  });
});

afterEach(() => jest.clearAllTimers());

test('limits the number of concurrent requests', async () => {
  enqueueItems([1, 2, 3, 4, 5]);
  await jest.advanceTimersByTimeAsync(REQUEST_MS - 1);
  expect(startedItems).toHaveLength(PREFETCH_CONCURRENCY);
});

test('newly enqueued items start before earlier ones', async () => {
  enqueueItems([1, 2, 3, 4, 5]);
  await jest.advanceTimersByTimeAsync(0);
  enqueueItems([6, 7]);
  await jest.runAllTimersAsync();
  expect(startedItems).toEqual([1, 2, 3, 6, 7, 4, 5]);
});
