import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Rolldown } from 'vite';
import { bundleServer } from '../server/bundle';

/** Does what `npm run build` does, in another folder, and lists what went in as sources.json. */
export async function buildProduct(folder: string): Promise<void> {
  const serverSources = await bundleServer(join(folder, 'server'));
  const { output } = (await build({
    configFile: fileURLToPath(
      new URL('../web/vite.config.ts', import.meta.url),
    ),
    logLevel: 'error',
    build: { outDir: join(folder, 'web') },
  })) as Rolldown.RolldownOutput;
  const webSources = output.flatMap(file =>
    file.type === 'chunk' ? file.moduleIds : [],
  );
  await writeFile(
    join(folder, 'sources.json'),
    JSON.stringify([...serverSources, ...webSources]),
  );
}
