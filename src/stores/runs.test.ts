import { applyRunEvent, type Run } from '@binnacle/protocol';
import fc from 'fast-check';
import { queuedRun, wholeRun } from '../../test/app/runScripts';
import { createRuns } from './runs';

jest.useFakeTimers();

const queued = queuedRun('conversation', 'Weather in Leeds?');
const numbered = wholeRun.map((event, index) => ({
  ...event,
  runId: queued.id,
  seq: index + 1,
}));

test('events in order need no request', () => {
  const fetchRun = jest.fn();
  const onChange = jest.fn();
  const runs = createRuns(fetchRun, onChange);
  runs.follow(queued);
  numbered.forEach(runs.receive);
  expect(onChange).toHaveBeenLastCalledWith(
    numbered.reduce(applyRunEvent, queued),
  );
  expect(fetchRun).not.toHaveBeenCalled();
  expect(runs.follow(queued).state).toBe('completed');
});

test("lost or repeated events and slow replies still end in the server's run", () => {
  const fate = fc.record({ deliveries: fc.nat(2), replyArrives: fc.boolean() });
  const fates = fc.tuple(...numbered.map(() => fate));
  return fc.assert(
    fc.asyncProperty(fates, async plan => {
      let onServer = queued;
      const shown: Run[] = [];
      const replies: (() => void)[] = [];
      const runs = createRuns(
        (_id, snapshot = onServer) =>
          new Promise(resolve => replies.push(() => resolve(snapshot))),
        run => shown.push(run),
      );
      runs.follow(queued);
      for (const [index, { deliveries, replyArrives }] of plan.entries()) {
        onServer = applyRunEvent(onServer, numbered[index]);
        Array(deliveries).fill(numbered[index]).forEach(runs.receive);
        if (replyArrives) {
          replies.shift()?.();
          await jest.advanceTimersByTimeAsync(0);
        }
      }
      // Only a dropped socket loses the last event, and reconnecting catches up.
      if (plan.at(-1)?.deliveries === 0) {
        runs.catchUp();
      }
      while (replies.length > 0) {
        replies.pop()?.();
        await jest.advanceTimersByTimeAsync(0);
      }
      const order = shown.map(({ seq }) => seq);
      expect(order).toEqual([...order].sort());
      expect(shown.at(-1)).toEqual(onServer);
    }),
  );
});
