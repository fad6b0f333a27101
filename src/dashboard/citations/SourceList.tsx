import type { Citation } from '@binnacle/protocol';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { formatCount } from '../../format';
import { makeStyles, useTheme } from '../../theme';
import { clamp } from '../chart/scale';
import { useDashboard } from '../dashboardContext';
import { Note } from '../tile/Note';
import { TextButton } from '../tile/TextButton';
import { useSize } from '../useSize';
import { SourceNumber } from './CitationMarks';
import { ShowEvidence } from './EvidenceHost';
import { Quote } from './Quote';
import { quotesOf, formatSourceLine, type Source } from './sources';
import { useSourceOpener } from './useSourceOpener';

const MAX_SOURCES_IN_TILE = 6;
/** A tile with no more sources than this has room for a quote from each. */
const MAX_QUOTED_SOURCES = 3;
const MIN_COLUMN_WIDTH = 260;

interface SourceRowProps {
  source: Source;
  quotes: string[];
  /** The most lines that its title or a quote may take. */
  lines?: number;
}

function SourceRow({ source, quotes, lines }: SourceRowProps): ReactElement {
  const styles = useStyles();
  const opener = useSourceOpener(source);
  const showEvidence = useContext(ShowEvidence);
  const open = opener?.open ?? (() => showEvidence?.(source));
  return (
    <Touchable onPress={open} style={styles.row}>
      <SourceNumber number={source.number} />
      <View style={styles.words}>
        <Text variant="label" weight="medium" numberOfLines={lines}>
          {source.citations[0].title}
        </Text>
        <Text variant="caption" color="quiet">
          {formatSourceLine(source)}
        </Text>
        {quotes.map(quote => (
          <Quote key={quote}>
            <Text variant="small" color="quiet" numberOfLines={lines}>
              “{quote}”
            </Text>
          </Quote>
        ))}
      </View>
      <Icon
        name={opener ? 'open-outline' : 'document-text-outline'}
        size={16}
        color="quiet"
      />
    </Touchable>
  );
}

interface SourceListProps {
  citations: Citation[];
  onExpand?: () => void;
}

export function SourceList({
  citations,
  onExpand,
}: SourceListProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { width, measured } = useSize();
  const sources = useDashboard().cited(citations.map(({ id }) => id));
  const visibleSources = onExpand
    ? sources.slice(0, MAX_SOURCES_IN_TILE)
    : sources;
  const maxColumnCount = Math.min(
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
    sources.length,
  );
  const columnCount = onExpand ? clamp(maxColumnCount, 1, 3) : 1;
  const quotesInTile = sources.length <= MAX_QUOTED_SOURCES ? 1 : 0;
  const maxQuoteCount = onExpand ? quotesInTile : Infinity;
  return (
    <View {...measured}>
      <View style={styles.list}>
        {visibleSources.map(source => (
          <View key={source.number} style={{ width: `${99.9 / columnCount}%` }}>
            <SourceRow
              source={source}
              quotes={quotesOf(source).slice(0, maxQuoteCount)}
              lines={onExpand && 2}
            />
          </View>
        ))}
      </View>
      {sources.length === 0 && <Note>No sources found</Note>}
      {visibleSources.length < sources.length && (
        <TextButton
          label={`Show all ${formatCount(sources.length, 'source')}`}
          onPress={onExpand}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.small,
  },
  words: { flex: 1, gap: 1 },
}));
