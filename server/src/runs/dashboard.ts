import {
  isFinal,
  orderIn,
  type Citation,
  type DashboardComponent,
  type Placeholder,
} from '@binnacle/protocol';
import { v5 as uuidFromName } from 'uuid';
import { removeRepeatedCharts } from '../agents/data/repeatedCharts';
import type { Slot, View } from '../agents/tool';
import { MAX_STEPS } from '../planning/plan';
import { getPlannedSteps } from './records';
import type { RunRecord } from './tables';

const TILES_PER_STEP = 100;
const CLOSING = 0;
const MEMORY_STEP_NUMBER = MAX_STEPS + 1;
const EMPTY_VIEW: View = { tiles: [] };
const LEAD_SLOT: Slot = { key: 'lead', type: 'card', section: 'answer' };
/** With this many steps, their first metrics fill a row, and the others follow the charts and tables. */
const METRICS_PER_ROW = 3;
const SECONDARY_METRIC_OFFSET = (MEMORY_STEP_NUMBER + 1) * TILES_PER_STEP;

/** Several specialists have contributed, or still may. */
export function expectsLead({ steps }: RunRecord): boolean {
  const contributors = steps.filter(
    ({ status, output, hasSideEffect }) =>
      status === 'pending' || (!hasSideEffect && output?.findings.length),
  );
  return contributors.length > 1;
}

function getSourcesPlaceholder(run: RunRecord): Placeholder {
  const id = uuidFromName('sources', run.id);
  return { id, type: 'citations', order: orderIn('sources', 0) };
}

/** Returns the order of `slot`, which is one of `stepSlots`. */
function getSlotOrder(
  run: RunRecord,
  stepNumber: number,
  slot: Slot,
  stepSlots: Slot[],
): number {
  const position = stepNumber * TILES_PER_STEP + stepSlots.indexOf(slot);
  if (slot.section === 'answer' && stepNumber !== CLOSING && expectsLead(run)) {
    return orderIn('detail', position);
  }
  const isSecondaryMetric =
    slot.section === 'numbers' &&
    slot !== stepSlots.find(({ section }) => section === 'numbers') &&
    getPlannedSteps(run).length >= METRICS_PER_ROW;
  return isSecondaryMetric
    ? orderIn('data', SECONDARY_METRIC_OFFSET + position)
    : orderIn(slot.section, position);
}

/** The id derives from `stepNumber` and `slot.key`, so a step that renders again replaces its own tiles. */
function createPlaceholder(
  run: RunRecord,
  stepNumber: number,
  slot: Slot,
  stepSlots: Slot[],
): Placeholder {
  if (slot.type === 'citations') {
    return getSourcesPlaceholder(run);
  }
  return {
    id: uuidFromName(`${stepNumber}/${slot.key}`, run.id),
    type: slot.type,
    order: getSlotOrder(run, stepNumber, slot, stepSlots),
  };
}

function isSlotVisible(run: RunRecord, { isHeadline }: Slot): boolean {
  return !(isHeadline && expectsLead(run));
}

/** The steps' views as one dashboard, with one list of sources. */
export function buildComponents(run: RunRecord): DashboardComponent[] {
  const { messageId, steps, closing, memory } = run;
  const parts = [
    ...steps,
    { number: CLOSING, view: closing?.view ?? EMPTY_VIEW },
    { number: MEMORY_STEP_NUMBER, view: memory.view ?? EMPTY_VIEW },
  ];
  const components: DashboardComponent[] = parts.flatMap(({ number, view }) =>
    view.tiles
      .filter(tile => isSlotVisible(run, tile))
      .map(tile => ({
        ...createPlaceholder(run, number, tile, view.tiles),
        messageId,
        payload: tile.payload,
      })),
  );

  const citations = new Map<string, Citation>(
    parts
      .flatMap(({ view }) => view.citations ?? [])
      .map(citation => [citation.id, citation]),
  );
  if (citations.size > 0) {
    const payload = [...citations.values()];
    components.push({ ...getSourcesPlaceholder(run), messageId, payload });
  }
  return removeRepeatedCharts(components).sort((a, b) => a.order - b.order);
}

export function placeholdersOf(run: RunRecord): Placeholder[] {
  if (isFinal(run.state) || !run.outline) {
    return [];
  }
  const reserved = run.steps
    .filter(({ status }) => status === 'pending')
    .flatMap(({ number, slots }) =>
      slots
        .filter(slot => isSlotVisible(run, slot))
        .map(slot => createPlaceholder(run, number, slot, slots)),
    );
  if (expectsLead(run) || run.steps.length === 0) {
    reserved.push(createPlaceholder(run, CLOSING, LEAD_SLOT, [LEAD_SLOT]));
  }
  return [...new Map(reserved.map(each => [each.id, each])).values()];
}
