import * as z from 'zod';
import { cardOf } from '../../evidence/tiles/card';
import { ANSWER_SLOT, joinPieces } from '../../evidence/view';
import { Problem } from '../../problem';
import type {
  CompletedRequest,
  DeviceClient,
} from '../../workspace/deviceClient';
import type { StepContext, StepResult, Tool } from '../tool';
import { answerFromFile, type FileServices } from './answerFromFile';
import { getDeviceIntent, type DeviceArguments } from './deviceIntent';
import { loadDeviceLabels } from './labels';
import { renderListing } from './renderListing';

async function renderRequest(
  services: FileServices,
  { runId, operation, path, destination, data }: CompletedRequest,
  topic: string,
  step: StepContext,
): Promise<StepResult> {
  if (operation === 'list' && data?.type === 'listing') {
    return renderListing(path, data, step);
  }
  if (operation === 'read' && data?.type === 'file') {
    const bytes = Buffer.from(data.base64, 'base64');
    return answerFromFile(services, { runId, path, bytes, topic }, step);
  }
  if (operation === 'list' || operation === 'read') {
    throw new Problem('no_data', 'Your device sent nothing back. Try again.');
  }
  const getLabel = await loadDeviceLabels(step.language, step.model);
  const text = getLabel(operation, { path, destination: destination ?? '' });
  const title = getLabel('workspace');
  return joinPieces(
    cardOf([{ text, citations: [] }], { ...ANSWER_SLOT, title }),
    [],
  );
}

export function createDeviceFiles(
  device: DeviceClient,
  services: FileServices,
): Tool<DeviceArguments> {
  return {
    id: 'device.files',
    agent: 'device',
    name: 'Workspace files',
    purpose:
      'Lists, reads, writes, moves and deletes files in the folder you chose. You confirm every action.',
    activity: 'Working with files',
    usage:
      'Workspace files. value: topic to read, text to write ("" saves results) or new path.',
    arguments: z.object({
      operation: z.enum(['list', 'read', 'write', 'move', 'delete']),
      path: z.string(),
      value: z.string(),
    }),
    slots: () => [ANSWER_SLOT],
    intent: getDeviceIntent,

    async run({ value }, step) {
      const request = await device.requestExecution(step.stepId, step.signal);
      const { outcome, reason = 'Your device didn’t carry this out.' } =
        request.result;
      if (outcome === 'denied') {
        return { refusal: reason };
      }
      if (outcome === 'error') {
        throw new Problem('device_error', reason);
      }
      const result = await renderRequest(services, request, value, step);
      return { ...result, summary: request.path || undefined };
    },
  };
}
