import { Problem } from '../problem';

export function tooSlow(timeoutMs: number): Problem {
  return new Problem(
    'too_slow',
    `It took longer than the ${timeoutMs / 1000}-second limit to process, so it was stopped.`,
    422,
  );
}

export function tooLarge(memoryMiB: number): Problem {
  return new Problem(
    'too_large',
    `It needed more than ${memoryMiB} MB of memory to process, so it was stopped.`,
    422,
  );
}

export function workerFailed(): Problem {
  return new Problem(
    'worker_failed',
    'Processing stopped unexpectedly. If that happens again, the content may be damaged.',
    422,
  );
}
