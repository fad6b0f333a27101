import {
  applyRunEvent,
  computeAuditHash,
  GENESIS_CHECKPOINT,
  isFinal,
  type AuditEntry,
} from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeSha256Hex } from '../../server/src/audit/sha256';
import { PROBE_TOOLS } from '../probeTools';
import { probeServer } from './probeServer';

const unaudited: string[] = [];

// Another connection sees only what has committed when the tool starts to act.
const { server, plan, newUser } = probeServer(async ({ tool, text, step }) => {
  const { rowCount } = await server().context.db.execute(sql`
    select 1 from audit_entries join audit_personal using (user_id, seq)
    where user_id = ${step.task.userId} and tool = ${tool}
      and action = 'tool.use' and outcome = 'allowed'
      and facts -> 'arguments' ->> 'text' = ${text}`);
  if (rowCount === 0) {
    unaudited.push(`${tool} ${text}`);
  }
});

const anyTool = fc.constantFrom(...PROBE_TOOLS);
const anyDecision = fc.tuple(
  anyTool,
  fc.constantFrom('unset', 'allowed', 'denied'),
);
const stories = fc.record({
  steps: fc.array(
    fc.record({
      tool: anyTool,
      word: fc.constantFrom('work', 'task', 'job', 'fail'),
      uses: fc.subarray([1, 2, 3, 4], { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  decisions: fc.array(anyDecision, { maxLength: 4 }),
  answers: fc.infiniteStream(fc.constantFrom('once', 'once', 'always', 'deny')),
  decideAt: fc.tuple(fc.nat(15), anyDecision),
  stopAt: fc.nat(60),
});

/** Replays the log, and lists the uses that its own earlier entries didn't permit. */
function unpermittedUses(entries: AuditEntry[]) {
  const permitted = new Map<string | null, boolean>();
  return entries.filter(({ action, tool, outcome }) => {
    if (action.startsWith('permission.')) {
      permitted.set(tool, outcome === 'allowed');
    }
    return (
      action === 'tool.use' && outcome === 'allowed' && !permitted.get(tool)
    );
  });
}

test('no tool ever acts without permission or without its audit entry', async () => {
  let calls = 0;
  const property = fc.asyncProperty(stories, async story => {
    const user = await newUser();
    for (const decision of story.decisions) {
      await user.decide(...decision);
    }
    plan(
      ...story.steps.map(
        ({ tool, word, uses }, index): [string, string, number[]] => [
          tool,
          `${word} ${index}`,
          uses.filter(number => number <= index),
        ],
      ),
    );

    let seen = await user.ask('Anything');
    const runId = seen.id;
    const [decideAt, lateDecision] = story.decideAt;
    while (!isFinal(seen.state)) {
      if (seen.seq === story.stopAt) {
        user.socket.send({ type: 'stop', runId });
      } else if (seen.seq === decideAt) {
        await user.decide(...lateDecision);
      }
      const event = await user.socket.next(frame => frame.runId === runId);
      expect(event.seq).toBe(seen.seq + 1);
      seen = applyRunEvent(seen, event);
      if (event.prompt) {
        const answer = story.answers.next().value;
        user.socket.send({
          type: `answer_${seen.prompt!.kind}`,
          runId,
          promptId: event.prompt.id,
          answer,
          confirmed: answer !== 'deny',
        });
      }
    }
    user.socket.close();

    const entries = await user.audit();
    expect(unaudited).toEqual([]);
    expect(unpermittedUses(entries)).toEqual([]);
    entries.forEach((entry, index) => {
      expect(entry.prevHash).toBe(
        entries[index - 1]?.hash ?? GENESIS_CHECKPOINT.hash,
      );
      expect(entry.hash).toBe(computeAuditHash(entry, computeSha256Hex));
    });
    // The events alone rebuild exactly what the server stored.
    expect(seen).toEqual(await user.get(`/runs/${runId}`));
    calls += user.calls().length;
  });

  await fc.assert(property, { numRuns: 50, endOnFailure: true });
  expect(calls).toBeGreaterThan(25);
}, 180_000);
