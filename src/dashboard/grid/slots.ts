import {
  contentSchema,
  type ComponentContent,
  type DashboardComponent,
  type Placeholder,
} from '@binnacle/protocol';

/** One place in the grid. A filled one without content is broken or unknown. */
export interface Slot extends Placeholder {
  filled: boolean;
  content?: ComponentContent;
}

// Checking a large table is costly, and a run redraws its dashboard often.
const checked = new WeakMap<DashboardComponent, Slot>();

function fill(component: DashboardComponent): Slot {
  const { id, type, order, payload } = component;
  const slot = checked.get(component) ?? {
    id,
    type,
    order,
    filled: true,
    content: contentSchema.safeParse({ type, payload }).data,
  };
  checked.set(component, slot);
  return slot;
}

/** In reading order, whatever order they arrived in. */
export function slotsOf(
  components: readonly DashboardComponent[],
  placeholders: readonly Placeholder[] = [],
): Slot[] {
  const slots = [
    ...placeholders.map(placeholder => ({ ...placeholder, filled: false })),
    ...components.map(fill),
  ];
  const latest = new Map<string, Slot>(slots.map(slot => [slot.id, slot]));
  return [...latest.values()].sort(
    (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1),
  );
}
