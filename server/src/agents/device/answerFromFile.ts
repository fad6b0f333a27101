import { posix } from 'node:path';
import type { FileParser } from '../../attachments/fileParser';
import { citeSentences } from '../../evidence/citation';
import type { Source } from '../../evidence/source';
import { summarise } from '../../evidence/summarise';
import { cardOf } from '../../evidence/tiles/card';
import { ANSWER_SLOT, joinPieces, type Piece } from '../../evidence/view';
import { writeAnswer } from '../../evidence/writeAnswer';
import type { Isolation } from '../../isolation/isolation';
import { saveTableFiles } from '../../workspace/saveTableFiles';
import {
  createOmissionsNotice,
  createUnreadableProblem,
} from '../files/fileCards';
import { loadFileLabels } from '../files/labels';
import { countCharacters } from '../files/loadSources';
import type { StepContext, StepResult } from '../tool';
import { buildTableOutputs } from './buildTableOutputs';
import { collectContents } from './collectContents';
import { renderTables } from './renderTables';

export interface FileServices {
  parseFile: FileParser;
  isolation: Isolation;
}

interface FileRequest {
  runId: string;
  path: string;
  bytes: Uint8Array;
  /** What to find in the file, or "" for all of it. */
  topic: string;
}

const MAX_VERBATIM_LENGTH = 1000;

/** Shows a single short source line by line, and summarises anything longer. */
async function renderText(
  sources: Source[],
  step: StepContext,
): Promise<Piece[]> {
  const [source] = sources;
  if (
    !source ||
    sources.length > 1 ||
    countCharacters(sources) > MAX_VERBATIM_LENGTH
  ) {
    return [await summarise(sources, step)];
  }
  const findings = source.parts.flatMap(({ text, page }) =>
    text
      .split('\n')
      .filter(Boolean)
      .map((lineText, line) => ({
        text: lineText,
        citations: citeSentences([
          { text: lineText, language: step.language, source, page, line },
        ]),
      })),
  );
  return cardOf(findings, {
    ...ANSWER_SLOT,
    title: source.title,
    asList: findings.length > 1,
  });
}

/** Parses a workspace file into cited findings and stored tables. */
export async function answerFromFile(
  { parseFile, isolation }: FileServices,
  { runId, path, bytes, topic }: FileRequest,
  step: StepContext,
): Promise<StepResult> {
  const file = { fileName: posix.basename(path), bytes };
  const parsed = await parseFile(step.task.userId, file, step.signal);
  const getLabel = await loadFileLabels(step.language, step.model);
  const { sources, tables, omissions, truncations } = collectContents(
    path,
    parsed,
    getLabel,
  );
  if (sources.length === 0) {
    throw createUnreadableProblem(omissions, getLabel);
  }

  const tableOutputs = await buildTableOutputs(isolation, tables, step.signal);
  const pieces = await renderTables(tableOutputs, step);
  const documents = sources.filter(source =>
    tables.every(table => table.source !== source),
  );
  if (topic) {
    pieces.unshift(await writeAnswer({ topic, sources }, step));
  } else if (documents.length > 0) {
    pieces.unshift(...(await renderText(documents, step)));
  }
  // Tables are always complete, and their text is read only to search for a topic.
  const textSources = topic ? sources : documents;
  const textTruncations = truncations.filter(({ fileName }) =>
    textSources.some(({ title }) => title === fileName),
  );
  const result = joinPieces(
    [
      ...pieces,
      ...createOmissionsNotice('notRead', omissions, getLabel),
      ...createOmissionsNotice('partlyRead', textTruncations, getLabel),
    ],
    sources,
  );
  const tableFiles = tableOutputs.map(tableOutput => tableOutput.file);
  return {
    ...result,
    commit: scope => saveTableFiles(scope, runId, tableFiles),
    isReadOnly: true,
  };
}
