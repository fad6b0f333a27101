import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFairQueue } from './fairQueue';

const { signal } = new AbortController();

function recordingQueue() {
  const inTurn = createFairQueue(1);
  const order: string[] = [];
  const call = (user: string) =>
    inTurn(user, signal, () => nextTurn(order.push(user)));
  return { order, call };
}

it("doesn't make others wait for one user's long job", async () => {
  const { order, call } = recordingQueue();
  await Promise.all([...'aaaabbc'].map(call));
  expect(order.join('')).toBe('abcabaa');
});

it("doesn't let users who keep coming back starve a long job", async () => {
  const { order, call } = recordingQueue();
  const thrice = (user: string) =>
    call(user)
      .then(() => call(user))
      .then(() => call(user));
  await Promise.all([...[...'aaa'].map(call), thrice('b'), thrice('c')]);
  expect(order.join('')).toBe('abcabcabc');
});

it('keeps to its places, and loses none to failures or aborts', async () => {
  const job = fc.record({
    user: fc.constantFrom(...'abc'),
    fate: fc.constantFrom('ends', 'fails', 'aborted'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(job),
      async (places, jobs) => {
        const inTurn = createFairQueue(places);
        let running = 0;
        let most = 0;
        function submit({ user, fate }: { user: string; fate: string }) {
          const stop = new AbortController();
          const result = inTurn(user, stop.signal, async () => {
            most = Math.max(most, (running += 1));
            await nextTurn();
            running -= 1;
            return fate === 'fails' ? Promise.reject(new Error(fate)) : fate;
          });
          if (fate === 'aborted') {
            stop.abort();
          }
          return result;
        }
        await Promise.allSettled(jobs.map(submit));
        expect(most).toBeLessThanOrEqual(places);
        most = 0;
        await Promise.all(
          Array(5).fill({ user: 'a', fate: 'ends' }).map(submit),
        );
        expect(most).toBe(places);
      },
    ),
  );
});
