import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';

const FOLDED_LINES = 6;
const LONGEST_UNFOLDED = 600;

/** The user's bubble. A long one is folded, to leave the screen to its answer. */
export function Question({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const long =
    text.length > LONGEST_UNFOLDED ||
    text.split('\n').length > FOLDED_LINES + 2;
  return (
    <View style={styles.row}>
      <View style={styles.bubble}>
        <Text
          selectable
          color="onBubble"
          numberOfLines={long && !unfolded ? FOLDED_LINES : undefined}
        >
          {text}
        </Text>
        {long && (
          <Touchable
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.fold}
          >
            <Text variant="cardTitle" color="onBubble">
              {unfolded ? 'Show less' : 'Show more'}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const PADDING = 10;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: '15%' },
  bubble: {
    flexShrink: 1,
    maxWidth: 620,
    paddingHorizontal: space.card,
    paddingVertical: PADDING,
    borderRadius: radius.card,
    backgroundColor: colors.bubble,
  },
  fold: {
    minHeight: size.touch,
    justifyContent: 'center',
    marginBottom: -PADDING,
  },
}));
