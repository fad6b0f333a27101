import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const SERVER_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

const EXTERNAL_PACKAGES = [
  // These resolve native code, WebAssembly or data relative to their own files.
  '@bsull/augurs',
  '@duckdb/node-api',
  '@tesseract.js-data/eng',
  'heic-decode',
  'officeparser',
  'pdfjs-dist',
  'quickjs-emscripten',
  'sharp',
  'tesseract.js',
  // Persists its class names, which bundling can rename.
  'oidc-provider',
  // Imported only by graphile-worker's CLI configuration loader, which never runs.
  'typescript',
];

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_BANNER = `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

/**
 * Bundles the server into `outputDirectory` and returns the input file paths.
 * Dependencies are bundled too: tree shaking lowers the idle process's memory.
 */
export async function bundleServer(outputDirectory: string): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: { main: 'src/main.ts', child: 'src/isolation/child.ts' },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    // Identifiers are not minified, so that logged stack traces stay readable.
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    legalComments: 'external',
    metafile: true,
  });
  await cp(
    join(SERVER_DIRECTORY, 'migrations'),
    join(outputDirectory, 'migrations'),
    { recursive: true },
  );
  await writeFile(
    join(outputDirectory, 'package.json'),
    '{ "type": "module" }\n',
  );
  return Object.keys(metafile.inputs).map(path => join(SERVER_DIRECTORY, path));
}
