import { useContext, type ReactElement } from 'react';
import { Platform, Text as Span, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';
import { useDashboard } from '../dashboardContext';
import { ShowEvidence } from './EvidenceHost';

// Together these keep a mark on the line of the word before it.
const WORD_JOINER = '\u2060';
const UNBROKEN = Platform.select<object>({ web: { whiteSpace: 'nowrap' } });
const BADGE = 18;
const PADDING = 3;
const REACH = 10;
/** The width that one mark takes in a line. */
export const MARK_WIDTH = BADGE + 2 * PADDING;

export function SourceNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" weight="semibold" color="link" selectable={false}>
        {number}
      </Text>
    </View>
  );
}

/** One numbered mark for each source behind these citations. They sit inside text. */
export function CitationMarks({ ids = [] }: { ids?: string[] }): ReactElement {
  const styles = useStyles();
  const { cited } = useDashboard();
  const showEvidence = useContext(ShowEvidence);
  return (
    <>
      {cited(ids).map((source, index) => (
        <Span key={source.number} style={UNBROKEN}>
          {index === 0 && WORD_JOINER}
          <Touchable
            aria-label={`Source ${source.number}: ${source.citations[0].title}`}
            hitSlop={REACH}
            onPress={() => showEvidence?.(source)}
            style={styles.mark}
          >
            <SourceNumber number={source.number} />
          </Touchable>
        </Span>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, fontScale, radius }) => ({
  mark: {
    paddingHorizontal: PADDING,
    borderRadius: radius.round,
    ...Platform.select({
      web: { paddingVertical: PADDING, marginVertical: -PADDING },
      // Phones stand a view inside text on the baseline.
      default: { transform: [{ translateY: PADDING * fontScale }] },
    }),
  },
  badge: {
    minWidth: BADGE * fontScale,
    height: BADGE * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
}));
