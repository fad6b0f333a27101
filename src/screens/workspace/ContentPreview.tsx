import { useState, type ReactElement } from 'react';
import { Button, Text } from '../../components';
import { CodeBlock } from '../../components/CodeBlock';

const INITIAL_LENGTH = 300;
const PAGE_LENGTH = 10_000;

/** Shows the text that a write would store. Long text is revealed a page at a time. */
export function ContentPreview({ content }: { content: string }): ReactElement {
  const [visibleLength, setVisibleLength] = useState(INITIAL_LENGTH);
  const isTruncated = content.length > visibleLength;
  const visibleText = content.slice(0, visibleLength).trimEnd();
  return (
    <>
      <Text variant="caption" color="quiet">
        What will be written
      </Text>
      <CodeBlock
        label="What will be written"
        text={isTruncated ? `${visibleText}…` : visibleText}
      />
      {isTruncated && (
        <Button
          compact
          variant="link"
          label="Show more"
          onPress={() => setVisibleLength(visibleLength + PAGE_LENGTH)}
        />
      )}
    </>
  );
}
