import type { Message } from '@binnacle/protocol';

/** A message, with the question that it answers if there is one. */
export interface Turn {
  question?: Message;
  message: Message;
}

export function turnsOf(messages: Message[]): Turn[] {
  const turns: Turn[] = [];
  for (const message of messages) {
    const answers =
      message.role === 'assistant' && turns.at(-1)?.message.role === 'user';
    turns.push({
      question: answers ? turns.pop()?.message : undefined,
      message,
    });
  }
  return turns;
}
