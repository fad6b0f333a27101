import type { TaskAttachment } from '../attachments/taskAttachments';
import { EXTEND_TOOL_ID } from '../formatHandlers/handlers';
import { MAX_STEPS } from '../planning/plan';
import { loadBriefing } from './briefing';
import type { RunChange } from './changeRun';
import { addStep } from './planningWork';
import { isSetupStep, type StepRecord } from './records';
import type { WorkContext } from './work';

/** An unsupported archive member counts only if the question names it; an archive may hold many. */
function needsHandler(file: TaskAttachment, question: string): boolean {
  const baseName = file.fileName.split('/').at(-1) ?? '';
  const isNamed = question.toLowerCase().includes(baseName.toLowerCase());
  const isNewUpload = file.isCurrent && !file.archiveId;
  return file.state === 'unsupported' && (isNewUpload || isNamed);
}

function findUnhandledFile(
  { attachments, question }: WorkContext['task'],
  setupSteps: StepRecord[],
): TaskAttachment | undefined {
  const attemptedIds = setupSteps.map(({ args }) => args.attachmentId);
  const attemptedTypes = attachments
    .filter(({ id }) => attemptedIds.includes(id))
    .map(({ mimeType }) => mimeType);
  return attachments.find(
    file =>
      needsHandler(file, question) && !attemptedTypes.includes(file.mimeType),
  );
}

/**
 * Precedes planning, which depends on the files' final states. Parks the run while a
 * file is processing, and adds one `files.extend` step at a time for unsupported formats.
 */
export async function prepareAttachments(
  change: RunChange,
  { context, task }: WorkContext,
): Promise<void> {
  const { run, tx } = change;
  // Reloaded under the user lock, so a processing job cannot finish unnoticed.
  task.attachments = (await loadBriefing(tx, run)).task.attachments;
  const setupSteps = run.steps.filter(isSetupStep);
  if (setupSteps.some(({ status }) => status === 'pending')) {
    return;
  }
  if (task.attachments.some(({ state }) => state === 'processing')) {
    run.parked = true;
    return;
  }
  const file = findUnhandledFile(task, setupSteps);
  const tool = context.tools.get(EXTEND_TOOL_ID);
  if (file && tool) {
    const planned = {
      tool: tool.id,
      args: { attachmentId: file.id },
      uses: [],
    };
    addStep(change, MAX_STEPS + setupSteps.length + 1, planned, tool);
  }
}
