import type { JournalVersion } from '@binnacle/protocol';

interface Resolution {
  winner: JournalVersion;
  /** Set when the losing revision has content that `winner` lacks. */
  loser?: JournalVersion;
}

function containsContent(
  outer: JournalVersion,
  inner: JournalVersion,
): boolean {
  return (
    outer.date === inner.date &&
    outer.title.includes(inner.title) &&
    outer.body.includes(inner.body) &&
    (inner.mood === null || inner.mood === outer.mood) &&
    inner.tags.every(tag => outer.tags.includes(tag))
  );
}

/**
 * Last write wins by `updatedAt`. A write whose `baseRevisions` include the
 * stored revision is known to be later, so it wins even from a slow clock.
 */
export function resolveWrite(
  stored: JournalVersion,
  incoming: JournalVersion,
  baseRevisions: string[],
): Resolution {
  const isIncomingLater =
    Date.parse(incoming.updatedAt) >= Date.parse(stored.updatedAt);
  const [winner, loser] = isIncomingLater
    ? [incoming, stored]
    : [stored, incoming];
  if (baseRevisions.includes(stored.revision)) {
    return { winner: { ...incoming, updatedAt: winner.updatedAt } };
  }
  return containsContent(winner, loser) ? { winner } : { winner, loser };
}

export function hasSameContent(a: JournalVersion, b: JournalVersion): boolean {
  return containsContent(a, b) && containsContent(b, a);
}
