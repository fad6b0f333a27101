import { truncateText, type HandlerPreview } from '@binnacle/protocol';
import type { StepContext } from '../agents/tool';
import { joinParts } from '../attachments/excerpt';
import { problemOf } from '../evidence/problemOf';
import type { ParsedContent } from '../formats/fileContent';
import type { Isolation } from '../isolation/isolation';
import { Problem } from '../problem';
import { generateCode, type CodeRequest } from './generateCode';
import { runHandler } from './runHandler';

const MAX_REPAIRS = 2;
const SAMPLE_TIMEOUT_MS = 10_000;
const PREVIEW_LENGTH = 1500;

function createPreview({ parts, tables }: ParsedContent): HandlerPreview {
  return {
    text: truncateText(joinParts(parts), PREVIEW_LENGTH),
    tables: tables.map(({ name, rowCount, columns }) => ({
      name,
      rowCount,
      columnNames: columns.map(column => column.name),
    })),
  };
}

/** Generates a handler and tests it on the complete file, feeding each failure back to the model. */
export async function buildHandler(
  isolation: Isolation,
  { formatName, bytes }: { formatName: string; bytes: Uint8Array },
  { model, signal, report }: StepContext,
): Promise<{ code: string; preview: HandlerPreview }> {
  const sample = await isolation.run('sampleFile', bytes, {
    timeoutMs: SAMPLE_TIMEOUT_MS,
    signal,
  });
  let failure: CodeRequest['failure'];
  for (let repairCount = 0; repairCount <= MAX_REPAIRS; repairCount += 1) {
    if (failure) {
      report({ summary: `Repair ${repairCount} of ${MAX_REPAIRS}` });
    }
    const code = await generateCode(model, { formatName, sample, failure });
    try {
      const content = await runHandler(isolation, { code, bytes }, signal);
      return { code, preview: createPreview(content) };
    } catch (error) {
      failure = { code, message: problemOf(error).message };
    }
  }
  throw new Problem(
    'handler_failed',
    `The handler for ${formatName} files still failed after ${MAX_REPAIRS} repairs. ${failure?.message}`,
  );
}
