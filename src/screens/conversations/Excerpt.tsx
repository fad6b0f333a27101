import type { ReactElement } from 'react';
import { Text } from '../../components';
import { splitAtPhrases, splitWords } from '../../text/search';

/** Words from a message, with those that were searched for in bold. */
export function Excerpt({
  text,
  query,
}: {
  text: string;
  query: string;
}): ReactElement {
  const segments = splitAtPhrases(text, splitWords(query), {
    ignoreCase: true,
  });
  return (
    <Text variant="small" color="secondary" numberOfLines={3}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant="small" weight="bold">
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}
