import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';

type Glyphs = Record<string, number>;

const SOURCE = new URL('../../src/', import.meta.url);
const allGlyphs: Glyphs = createRequire(import.meta.url)(
  '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json',
);

async function glyphsNamedInSource(): Promise<Glyphs> {
  const files = await readdir(SOURCE, { recursive: true });
  const sources = await Promise.all(
    files
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .map(file => readFile(new URL(file, SOURCE), 'utf8')),
  );
  const quoted = new Set(sources.join('').match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.fromEntries(
    Object.entries(allGlyphs).filter(([name]) => quoted.has(name)),
  );
}

/** Cuts the icon font and its table of names down to the icons that the app names. */
export function iconSubset(): Plugin {
  let glyphs: Glyphs;
  return {
    name: 'icon-subset',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      glyphs = await glyphsNamedInSource();
    },
    load: {
      filter: { id: /Ionicons\.(json|ttf)$/ },
      async handler(id) {
        if (id.endsWith('.json')) {
          return JSON.stringify(glyphs);
        }
        const characters = String.fromCodePoint(...Object.values(glyphs));
        const source = await subsetFont(await readFile(id), characters, {
          targetFormat: 'woff2',
        });
        const asset = this.emitFile({
          type: 'asset',
          name: 'icons.woff2',
          source,
        });
        return `export default import.meta.ROLLUP_FILE_URL_${asset};`;
      },
    },
  };
}
