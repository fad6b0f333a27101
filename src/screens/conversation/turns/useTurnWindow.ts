import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { createReadingPlace, type ReadingPlace } from './readingPlace';
import type { Turn } from './turns';

/** Earlier turns are drawn until this many screenfuls lie above the reader. */
const SCREENS_AHEAD = 1.5;
/** With less of the last turn in view than this, a button leads to it. */
const GLIMPSE = 40;

interface TurnWindow {
  place: ReadingPlace;
  shown: Turn[];
  viewportHeight: number;
  /** Whether the user has come near the first message that the device holds. */
  wantsOlder: boolean;
  /** Present while the last turn is out of sight below. */
  goToLast?: () => void;
  scrollProps: ScrollViewProps;
}

/**
 * Draws the last turn first, so that a conversation of any length opens at once
 * on its last answer, and adds earlier turns above as the user nears them.
 * Whenever `cue` changes, the last turn goes to the top.
 */
export function useTurnWindow(turns: Turn[], cue: string): TurnWindow {
  const still = useReducedMotion();
  const lastId = turns.at(-1)?.message.id ?? '';
  const [place] = useState(createReadingPlace);
  const [firstId, setFirstId] = useState(lastId);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [nearTop, setNearTop] = useState(false);
  const [lastIsBelow, setLastIsBelow] = useState(false);
  const first = turns.findIndex(({ message }) => message.id === firstId);
  if (first === -1) {
    setFirstId(lastId);
  }

  function survey(): void {
    if (viewportHeight > 0 && !place.isHidden()) {
      const far = place.offset() > viewportHeight * SCREENS_AHEAD;
      const earlier = turns[first - 1];
      if (!far && earlier) {
        setFirstId(earlier.message.id);
      }
      setNearTop(!far);
      setLastIsBelow(
        place.topOf(lastId) + GLIMPSE > place.offset() + viewportHeight,
      );
    }
  }

  function goToLast(): void {
    place.goTo(lastId, !still && firstId !== lastId);
    setLastIsBelow(false);
  }

  // A phone keeps its place through maintainVisibleContentPosition.
  useLayoutEffect(() => {
    if (Platform.OS === 'web') {
      place.restore();
    }
  }, [place, firstId]);

  const onCue = useEffectEvent(goToLast);
  useLayoutEffect(() => onCue(), [cue]);

  const onGrowth = useEffectEvent(survey);
  useEffect(() => onGrowth(), [turns.length, viewportHeight]);

  function onLayout(): void {
    place.onLayout();
    survey();
  }

  return {
    place,
    shown: turns.slice(first),
    viewportHeight,
    wantsOlder: nearTop && first === 0,
    goToLast: lastIsBelow ? goToLast : undefined,
    scrollProps: {
      scrollEventThrottle: 1,
      maintainVisibleContentPosition: { minIndexForVisible: 0 },
      onScrollBeginDrag: place.release,
      ...Platform.select<object>({
        web: { onWheel: place.release, onTouchMove: place.release },
        default: { keyboardDismissMode: 'on-drag' },
      }),
      onContentSizeChange: onLayout,
      onLayout({ nativeEvent }) {
        setViewportHeight(nativeEvent.layout.height || viewportHeight);
        place.onLayout();
      },
      onScroll({ nativeEvent }) {
        place.onScroll(nativeEvent.contentOffset.y);
        survey();
      },
    },
  };
}
