import type { Message, Page, Run } from '@binnacle/protocol';

/** The part of a conversation that this device holds, oldest message first. */
export interface Thread {
  messages: Message[];
  /** `current` once the server has answered; `gone` if it has been deleted. */
  status: 'stale' | 'current' | 'gone';
  /** The cursor of the messages before these. */
  older?: string;
  /** Why the last request for messages failed. */
  error?: string;
}

export const UNOPENED: Thread = { messages: [], status: 'stale' };

export function runOf({ run, components }: Message): Run | undefined {
  return run && { ...run, components };
}

export function withRun(
  message: Message,
  { components, ...run }: Run,
): Message {
  return { ...message, run, components };
}

/** A held message gives way only to one whose run is further on. */
export function mergeMessages(held: Message[], arrived: Message[]): Message[] {
  const byId = new Map(held.map(message => [message.id, message]));
  for (const message of arrived) {
    const known = byId.get(message.id);
    if (!known || (message.run?.seq ?? 0) > (known.run?.seq ?? 0)) {
      byId.set(message.id, message);
    }
  }
  return [...byId.values()].sort((a, b) => a.position - b.position);
}

/** True unless a position is missing between the two ranges. Each must be sorted and contiguous. */
export function areAdjacent(a: Message[], b: Message[]): boolean {
  const isGapBetween = (earlier: Message[], later: Message[]): boolean =>
    (earlier.at(-1)?.position ?? Infinity) + 1 < (later[0]?.position ?? 0);
  return !isGapBetween(a, b) && !isGapBetween(b, a);
}

/** Earlier messages stay only if the page reaches them, so none hides a gap. */
export function withNewestPage(thread: Thread, page: Page<Message>): Thread {
  const start = page.items[0]?.position ?? 0;
  const joins = thread.messages.some(({ position }) => position === start);
  const kept = thread.messages.filter(
    ({ position }) => joins || position > start,
  );
  return {
    messages: mergeMessages(kept, page.items),
    status: 'current',
    older: joins && thread.status === 'current' ? thread.older : page.next,
  };
}
