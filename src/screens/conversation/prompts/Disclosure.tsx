import type { PrivateOrigin } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { Text } from '../../../components';
import { Outgoing } from './Outgoing';

const ORIGINS: Record<PrivateOrigin, string> = {
  files: 'a file you attached',
  journal: 'your journal',
  workspace: 'your workspace',
};

interface DisclosureProps {
  derivedFrom: PrivateOrigin[];
  texts: string[];
}

export function Disclosure({
  derivedFrom,
  texts,
}: DisclosureProps): ReactElement {
  const origins = derivedFrom.map(origin => ORIGINS[origin]).join(' and ');
  return (
    <>
      <Text variant="callout" color="secondary">
        These words were drawn from {origins}. They are sent only if you
        confirm.
      </Text>
      <Outgoing texts={texts} />
    </>
  );
}
