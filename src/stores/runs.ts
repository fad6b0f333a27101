import {
  applyRunEvent,
  isFinal,
  type Run,
  type RunEvent,
} from '@binnacle/protocol';

/** Ended runs are kept a while, to outrank older snapshots still on their way. */
const ENDED_RUNS_KEPT = 20;

export interface Runs {
  /** Follows a run on from a snapshot, and returns the newest that is known. */
  follow(snapshot: Run): Run;
  receive(event: RunEvent): void;
  /** Fetches every unfinished run, since events may have been missed. */
  catchUp(): void;
  forget(conversationId: string): void;
}

/** Keeps runs up to date from their numbered events. */
export function createRuns(
  fetchRun: (id: string) => Promise<Run>,
  onChange: (run: Run) => void,
): Runs {
  const runs = new Map<string, Run>();
  /** For each run being fetched, the events that have arrived meanwhile. */
  const heldEvents = new Map<string, RunEvent[]>();

  function follow(snapshot: Run): Run {
    const known = runs.get(snapshot.id);
    if (known && known.seq >= snapshot.seq) {
      return known;
    }
    runs.delete(snapshot.id);
    runs.set(snapshot.id, snapshot);
    [...runs.values()]
      .filter(({ state }) => isFinal(state))
      .slice(0, -ENDED_RUNS_KEPT)
      .forEach(({ id }) => runs.delete(id));
    return snapshot;
  }

  async function refetch(id: string): Promise<void> {
    const held = heldEvents.get(id) ?? [];
    heldEvents.set(id, held);
    // After a failure the next event, reconnection or sync tries again.
    const snapshot = await fetchRun(id).catch(() => undefined);
    heldEvents.delete(id);
    if (snapshot) {
      onChange(follow(snapshot));
    }
    held.splice(0).forEach(receive);
  }

  function receive(event: RunEvent): void {
    const run = runs.get(event.runId);
    const held = heldEvents.get(event.runId);
    if (held) {
      held.push(event);
    } else if (!run || event.seq > run.seq + 1) {
      void refetch(event.runId);
    } else if (event.seq > run.seq) {
      onChange(follow(applyRunEvent(run, event)));
    }
  }

  return {
    follow,
    receive,
    catchUp() {
      for (const { id, state } of runs.values()) {
        if (!isFinal(state)) {
          void refetch(id);
        }
      }
    },
    forget(conversationId) {
      for (const run of runs.values()) {
        if (run.conversationId === conversationId) {
          runs.delete(run.id);
        }
      }
    },
  };
}
