import type { ReactElement } from 'react';
import { Text } from '../../components';
import { splitAtMatches } from './matching';

/** Words from a message, with those that were searched for in bold. */
export function Excerpt({
  text,
  query,
}: {
  text: string;
  query: string;
}): ReactElement {
  return (
    <Text variant="small" color="secondary" numberOfLines={3}>
      {splitAtMatches(text, query).map((piece, place) =>
        place % 2 === 0 ? (
          piece
        ) : (
          <Text key={place} variant="small" weight="bold">
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}
