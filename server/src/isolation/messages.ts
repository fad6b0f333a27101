/** Each task is loaded on first use, so its libraries cost nothing until then. */
export type TaskRegistry = Record<
  string,
  () => Promise<(input: never) => unknown>
>;

export type TaskRequest =
  | { type: 'load'; name: string }
  | { type: 'run'; name: string; input: unknown };

export type TaskOutcome =
  | { type: 'done'; output: unknown }
  | { type: 'problem'; code: string; message: string; status: number }
  | { type: 'bug'; error: unknown };

export type ChildMessage = TaskOutcome & { residentBytes: number };

/** The child's watchdog ends it with this signal, which tells the server why. */
export const OVER_MEMORY_SIGNAL = 'SIGUSR2';
