import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Card, ErrorBoundary, Icon, Text } from '../../components';
import { glide } from '../../components/motion';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { makeStyles } from '../../theme';
import { contentTitle } from '../contentTitle';
import type { Slot } from '../grid/slots';
import { TileContent } from './TileContent';
import { TileSkeleton } from './TileSkeleton';

const FADE_MS = 320;

interface TileProps {
  slot: Slot;
  /** The dashboard is still arriving, so a new tile fades in. */
  live: boolean;
}

function Unreadable(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.unreadable}>
      <Icon name="alert-circle-outline" size={18} color="quiet" />
      <Text variant="small" color="quiet" style={styles.explanation}>
        This part of the answer can’t be shown. Reopening or updating the app
        may help.
      </Text>
    </View>
  );
}

function TileCard({ slot, live }: TileProps): ReactElement {
  const { id, filled, content } = slot;
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [fade] = useState(() => (live ? new Animated.Value(0) : undefined));
  useEffect(() => {
    if (filled && fade) {
      glide(fade, 1, FADE_MS).start();
    }
  }, [filled, fade]);

  const tone = content?.type === 'card' ? content.payload.tone : undefined;
  return (
    <Card
      role="group"
      aria-busy={!filled}
      aria-label={filled ? content && contentTitle(content) : 'Loading'}
      style={[styles.fill, tone && tone !== 'lead' && styles[tone]]}
    >
      {filled ? (
        <Animated.View
          style={[styles.fill, !reducedMotion && { opacity: fade }]}
        >
          <ErrorBoundary renderFallback={() => <Unreadable />}>
            {content ? (
              <TileContent id={id} content={content} />
            ) : (
              <Unreadable />
            )}
          </ErrorBoundary>
        </Animated.View>
      ) : (
        <TileSkeleton slot={slot} />
      )}
    </Card>
  );
}

export const Tile = memo(TileCard);

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flexGrow: 1 },
  notice: { backgroundColor: colors.inset },
  unchecked: { borderStyle: 'dashed', borderColor: colors.quiet },
  unreadable: { flexDirection: 'row', gap: space.sm },
  explanation: { flex: 1 },
}));
