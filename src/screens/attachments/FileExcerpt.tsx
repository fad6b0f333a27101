import type { ReactElement } from 'react';
import { Card, Text } from '../../components';
import { splitAtPhrases } from '../../text/search';
import { makeStyles } from '../../theme';
import type { PageExcerpt } from './useAttachmentContent';

export function FileExcerpt({
  text,
  hasTextBefore,
  hasTextAfter,
  page,
  quotes,
}: PageExcerpt): ReactElement {
  const styles = useStyles();
  const marked = `${hasTextBefore ? '… ' : ''}${text}${hasTextAfter ? ' …' : ''}`;
  return (
    <Card style={styles.card}>
      <Text heading={2} variant="cardTitle">
        {page ? `Page ${page}` : 'Text'}
      </Text>
      {marked.split(/\n+/).map((paragraph, paragraphIndex) => (
        <Text
          key={paragraphIndex}
          selectable
          variant="callout"
          color="secondary"
        >
          {splitAtPhrases(paragraph, quotes).map((segment, index) =>
            index % 2 === 0 ? (
              segment
            ) : (
              <Text
                key={index}
                variant="callout"
                weight="semibold"
                style={styles.quote}
              >
                {segment}
              </Text>
            ),
          )}
        </Text>
      ))}
      {(hasTextBefore || hasTextAfter) && (
        <Text variant="caption" color="quiet">
          Only part of the text is shown here.
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.sm },
  quote: { backgroundColor: colors.skeleton },
}));
