import type { Briefing } from '../briefing';

export const HOME_PATTERN =
  /(?<!(?:not|n['’]t|no longer) )\b(?:live in|moved to|based in|home ?town is) (?<place>\p{L}[\p{L}'’-]*(?:,? \p{Lu}[\p{L}'’-]+)*)/u;

const MEMORY_QUESTION =
  /\bwhat do you (know about me|remember)\b|\bwhere do I live\b|\bwhat(['’]s| is) my ((\w+['’]s )?name|\w+ called|favou?rite \w+)\b/i;

export function isMemoryOn({ notes }: Briefing): boolean {
  return notes.includes('\nMemory is on.');
}

export function parseMemories({ notes }: Briefing): string[] {
  return notes.match(/(?<=^User's memory \d+: ).*/gm) ?? [];
}

export function findHomeTown(briefing: Briefing): string | undefined {
  return HOME_PATTERN.exec(parseMemories(briefing).join('\n'))?.groups?.place;
}

export function isMemoryQuestion(text: string): boolean {
  return MEMORY_QUESTION.test(text);
}

/** A reply part that lists the memories in the prompt, if the message asks for them. */
export function listMemories(briefing: Briefing): object | undefined {
  if (!isMemoryQuestion(briefing.message)) {
    return undefined;
  }
  const lines = parseMemories(briefing).map(memory => `- ${memory}`);
  return {
    type: 'card',
    title: 'What you have told me',
    body: lines.join('\n') || 'I have no memories of you to go on.',
  };
}
