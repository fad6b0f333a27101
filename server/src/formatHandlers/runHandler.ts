import type { ParsedContent } from '../formats/fileContent';
import type { Isolation } from '../isolation/isolation';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_MIB = 3000;
/** For building the tables. After it the child is killed, because QuickJS cannot interrupt a built-in call. */
const KILL_DELAY_MS = 15_000;

/** Runs handler `code` on `bytes` in the isolated child. Rejects with a Problem that names the cause. */
export function runHandler(
  isolation: Isolation,
  input: { code: string; bytes: Uint8Array },
  signal: AbortSignal,
): Promise<ParsedContent> {
  const sizeMiB = Math.round(input.bytes.length / 2 ** 20);
  const timeoutMs = BASE_TIMEOUT_MS + sizeMiB * TIMEOUT_MS_PER_MIB;
  return isolation.run(
    'executeHandler',
    { ...input, timeoutMs },
    { timeoutMs: timeoutMs + KILL_DELAY_MS, signal },
  );
}
