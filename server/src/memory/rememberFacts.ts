import { loadUser } from '../account/users';
import { foldText } from '../evidence/text/words';
import type { RunChange } from '../runs/changeRun';
import {
  createMemory,
  deleteMemory,
  loadMemories,
  MAX_MEMORY_COUNT,
  updateMemory,
} from './memories';
import {
  createForgottenCard,
  createMemoryFullCard,
  createMemoryOffCard,
  createRememberedCard,
  type MemoryLabels,
  type StoredFact,
} from './memoryCards';
import { loadReadableMemories, type RecalledMemory } from './recall';
import type { StatedFact } from './statedFacts';

/** Stores `text` unless it is a duplicate. Returns undefined if memory is full. */
async function storeFact(
  change: RunChange,
  text: string,
  replaces?: RecalledMemory,
): Promise<StoredFact | undefined> {
  const { run, tx, userId } = change;
  const { memory } = run;
  const stored = (await loadReadableMemories(tx, userId)) ?? [];

  const duplicate = stored.find(
    other => foldText(other.text) === foldText(text),
  );
  if (duplicate) {
    memory.stated.push(duplicate.revision);
    return { text };
  }
  // Matched by revision, so a memory that was edited since planning is not overwritten.
  const replaced = stored.find(other => other.revision === replaces?.revision);
  if (replaced) {
    const updated = await updateMemory(change, replaced.id, text, run);
    memory.stated.push(updated.revision);
    memory.recalled = memory.recalled.filter(
      revision => revision !== replaced.revision,
    );
    return { text, previous: replaced.text };
  }
  if (stored.length >= MAX_MEMORY_COUNT) {
    return undefined;
  }
  const created = await createMemory(
    change,
    { text, sourceConversationId: run.conversationId },
    run,
  );
  memory.stated.push(created.revision);
  return { text };
}

async function forgetMemory(
  change: RunChange,
  { id, revision }: RecalledMemory,
): Promise<void> {
  const { run, tx, userId } = change;
  // The request may quote the memory, so its turn is kept out of later prompts.
  run.memory.stated.push(revision);
  if ((await loadMemories(tx, userId, [id])).length > 0) {
    await deleteMemory(change, id, run);
  }
}

/** Applies `facts` if memory is on, and reports the outcome on the run's dashboard. */
export async function rememberFacts(
  change: RunChange,
  facts: StatedFact[],
  getLabel: MemoryLabels,
): Promise<void> {
  const { memory } = change.run;
  const { memoryEnabled } = await loadUser(change.tx, change.userId);
  if (!memoryEnabled) {
    memory.hasUnstoredFact = true;
    memory.view = { tiles: [createMemoryOffCard(getLabel)] };
    return;
  }

  const results: (StoredFact | undefined)[] = [];
  const forgottenTexts: string[] = [];
  for (const { text, replaces } of facts) {
    if (text !== null) {
      results.push(await storeFact(change, text, replaces));
    } else if (replaces) {
      await forgetMemory(change, replaces);
      forgottenTexts.push(replaces.text);
    }
  }
  const storedFacts = results.filter(result => result !== undefined);
  memory.hasUnstoredFact = storedFacts.length < results.length;
  memory.view = { tiles: [] };
  if (storedFacts.length > 0) {
    memory.view.tiles.push(createRememberedCard(storedFacts, getLabel));
  }
  if (forgottenTexts.length > 0) {
    memory.view.tiles.push(createForgottenCard(forgottenTexts, getLabel));
  }
  if (memory.hasUnstoredFact) {
    memory.view.tiles.push(createMemoryFullCard(getLabel));
  }
}
