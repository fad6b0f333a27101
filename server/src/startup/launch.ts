import { Problem } from '../problem';
import type { Server } from '../server';
import { explainPort } from './ports';

const CLOSE_TIMEOUT_MS = 8000;

async function listen({ api, context }: Server): Promise<void> {
  const { HOST: host, PORT: port } = context.settings;
  await api.listen({ host, port }).catch(async error => {
    // Its job queue is already working, and must hand back what it took.
    await api.close();
    explainPort(error);
  });
}

/** Closing hands unfinished runs over to other processes. */
function closeOnSignal({ api, context }: Server): void {
  // npm repeats a signal that the terminal has already sent; only the first counts.
  const signalled = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  void signalled.then(async () => {
    setTimeout(() => process.exit(1), CLOSE_TIMEOUT_MS);
    await api.close();
    await context.isolation.close();
    process.exit();
  });
}

/** Runs a server as the whole process. A Problem on the way up is printed as advice, with no stack. */
export async function launch(build: () => Promise<Server>): Promise<Server> {
  try {
    const server = await build();
    await listen(server);
    closeOnSignal(server);
    return server;
  } catch (error) {
    if (!(error instanceof Problem)) {
      throw error;
    }
    console.error(`\nBinnacle couldn't start.\n\n${error.message}\n`);
    process.exit(1);
  }
}
