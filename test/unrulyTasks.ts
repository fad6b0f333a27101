import { serveTasks } from '../server/src/isolation/serveTasks';
import { Problem } from '../server/src/problem';

function hoard(make) {
  const kept = [];
  while (kept.length < 256) {
    kept.push(make());
  }
  return kept.length;
}

let moduleMemory;

const tasks = {
  pid: () => process.pid,
  environment: () => ({ ...process.env }),
  reverse: items => items.reverse(),
  refuse: () => Promise.reject(new Problem('locked', 'It is locked.')),
  hang: () => new Promise(() => {}),
  spin: () => {
    for (;;) {}
  },
  // 2 GiB each, unless they are stopped.
  hoardBuffers: () => hoard(() => Buffer.alloc(2 ** 23, 1)),
  hoardArrays: () => hoard(() => new Array(2 ** 20).fill(0.5)),
  exit: () => process.exit(1),
};

serveTasks({
  ...Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [name, async () => task]),
  ),
  // Loading it takes over half of the quick lane's memory limit.
  async largeModule() {
    moduleMemory ??= Buffer.alloc(384 * 2 ** 20, 1);
    return tasks.pid;
  },
});
