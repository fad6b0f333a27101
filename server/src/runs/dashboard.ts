import {
  isFinal,
  orderIn,
  type Citation,
  type DashboardComponent,
  type Placeholder,
} from '@binnacle/protocol';
import { v5 as uuidFromName } from 'uuid';
import type { Slot, View } from '../agents/tool';
import { MAX_STEPS } from '../planning/plan';
import type { RunRecord } from './tables';

const TILES_PER_STEP = 100;
const CLOSING = 0;
const MEMORY_STEP_NUMBER = MAX_STEPS + 1;
const EMPTY_VIEW: View = { tiles: [] };
const LEAD_SLOT: Slot = { key: 'lead', type: 'card', section: 'answer' };
const SOURCES_SLOT: Slot = {
  key: 'sources',
  type: 'citations',
  section: 'sources',
};

/** Several specialists have contributed, or still may. */
export function expectsLead({ steps }: RunRecord): boolean {
  const contributors = steps.filter(
    ({ status, output, hasSideEffect }) =>
      status === 'pending' || (!hasSideEffect && output?.findings.length),
  );
  return contributors.length > 1;
}

/** Ids come from names, so a step that is shown again replaces its own tiles. */
function place(
  run: RunRecord,
  stepNumber: number,
  { key, type, section }: Slot,
  index: number,
): Placeholder {
  if (type === 'citations') {
    const id = uuidFromName('sources', run.id);
    return { id, type, order: orderIn('sources', 0) };
  }
  const yields =
    section === 'answer' && stepNumber !== CLOSING && expectsLead(run);
  const position = stepNumber * TILES_PER_STEP + index;
  return {
    id: uuidFromName(`${stepNumber}/${key}`, run.id),
    type,
    order: orderIn(yields ? 'detail' : section, position),
  };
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
    view.tiles.map((tile, index) => ({
      ...place(run, number, tile, index),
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
    const sources = place(run, CLOSING, SOURCES_SLOT, 0);
    components.push({ ...sources, messageId, payload });
  }
  return components.sort((a, b) => a.order - b.order);
}

export function placeholdersOf(run: RunRecord): Placeholder[] {
  if (isFinal(run.state) || !run.outline) {
    return [];
  }
  const reserved = run.steps
    .filter(({ status }) => status === 'pending')
    .flatMap(({ number, slots }) =>
      slots.map((slot, index) => place(run, number, slot, index)),
    );
  if (expectsLead(run) || run.steps.length === 0) {
    reserved.push(place(run, CLOSING, LEAD_SLOT, 0));
  }
  return [...new Map(reserved.map(each => [each.id, each])).values()];
}
