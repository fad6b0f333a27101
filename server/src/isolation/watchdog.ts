import { Worker } from 'node:worker_threads';
import { OVER_MEMORY_SIGNAL } from './messages';

// Given as text, the thread needs no file of its own in the build.
const WATCH = `
  const { maxBytes, serverPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) process.kill(process.pid, '${OVER_MEMORY_SIGNAL}');
    if (process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  }, 20);
`;

/**
 * Ends this process when it outgrows its cap or outlives the server. V8's own
 * limit misses buffers and native code, and macOS enforces no memory rlimit.
 * A thread sees all resident memory, and keeps looking while a task never yields.
 */
export function startWatchdog(maxBytes: number): void {
  new Worker(WATCH, {
    eval: true,
    execArgv: [],
    workerData: { maxBytes, serverPid: process.ppid },
  }).unref();
}
