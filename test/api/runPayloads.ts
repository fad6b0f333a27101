import type { ComponentType, Run } from '@binnacle/protocol';

/** Returns the payloads of the components of `run` that have `type`, in dashboard order. */
export function getPayloads({ components }: Run, type: ComponentType): any[] {
  return components
    .filter(component => component.type === type)
    .map(({ payload }) => payload);
}
