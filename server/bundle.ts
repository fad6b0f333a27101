import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('.', import.meta.url));

/** Builds the server into `outdir`, and returns the source files that went in. */
export async function bundleServer(outdir: string): Promise<string[]> {
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: { main: 'src/main.ts', child: 'src/isolation/child.ts' },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@binnacle/protocol': '../protocol/src' },
    metafile: true,
  });
  await cp(join(root, 'migrations'), join(outdir, 'migrations'), {
    recursive: true,
  });
  await writeFile(join(outdir, 'package.json'), '{ "type": "module" }\n');
  return Object.keys(metafile.inputs).map(path => join(root, path));
}
