import { readFile } from 'node:fs/promises';
import type { Rule } from '../rule';

/** Brace-delimited formats, such as RTF, are neither XML nor line records. */
const NESTED_FORMAT = /^\s*\{/;
const FAILING_READER = `function read() {
  throw new Error('Reading this format needs a real model.');
}`;

/** Returns a general reader for XML or for line records, chosen by the sample's first character. */
export const generateHandler: Rule = async ({ input }) => {
  const sample = /^Start of the text:\n([^]*)/m.exec(input)?.[1];
  if (sample === undefined || NESTED_FORMAT.test(sample)) {
    return { code: FAILING_READER };
  }
  const fileName = sample.trimStart().startsWith('<')
    ? 'xmlReader.js'
    : 'lineRecordReader.js';
  const source = await readFile(new URL(fileName, import.meta.url), 'utf8');
  return { code: source.replace('/* exported read */', '') };
};
