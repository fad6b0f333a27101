import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '../../../components/keyboard';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { createScrollPosition, type ScrollPosition } from './scrollPosition';
import type { Turn } from './turns';

/** Earlier turns mount until this many viewport heights lie above the scroll position. */
const OVERSCAN_VIEWPORTS = 1.5;
/** With a smaller visible height, in dp, the last turn counts as off screen. */
const MIN_VISIBLE_HEIGHT = 40;

interface TurnWindow {
  position: ScrollPosition;
  mountedTurns: Turn[];
  viewportHeight: number;
  /** The scroll position is near the oldest loaded message. */
  needsOlderPage: boolean;
  /** Defined while the last turn is below the viewport. */
  scrollToLastTurn?: () => void;
  scrollProps: ScrollViewProps;
}

/**
 * Mounts the last turn first, so that opening time is independent of the
 * conversation's length, and prepends earlier turns as the user scrolls up.
 * Scrolls to the last turn whenever `scrollKey` changes.
 */
export function useTurnWindow(turns: Turn[], scrollKey: string): TurnWindow {
  const reducedMotion = useReducedMotion();
  const lastId = turns.at(-1)?.message.id ?? '';
  const [position] = useState(createScrollPosition);
  const [firstId, setFirstId] = useState(lastId);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isNearTop, setIsNearTop] = useState(false);
  const [isLastOffScreen, setIsLastOffScreen] = useState(false);
  const firstIndex = turns.findIndex(({ message }) => message.id === firstId);
  if (firstIndex === -1) {
    setFirstId(lastId);
  }

  function updateWindow(): void {
    if (viewportHeight === 0 || position.isHidden()) {
      return;
    }
    const scrollOffset = position.getOffset();
    const nearTop = scrollOffset <= viewportHeight * OVERSCAN_VIEWPORTS;
    const previousTurn = turns[firstIndex - 1];
    if (nearTop && previousTurn) {
      // The turn is off screen, so rendering it must not block input.
      startTransition(() => setFirstId(previousTurn.message.id));
    }
    setIsNearTop(nearTop);
    setIsLastOffScreen(
      position.getTurnOffset(lastId) + MIN_VISIBLE_HEIGHT >
        scrollOffset + viewportHeight,
    );
  }

  function scrollToLastTurn(): void {
    position.scrollToTurn(lastId, !reducedMotion && firstId !== lastId);
    setIsLastOffScreen(false);
  }

  // react-native-web does not implement `maintainVisibleContentPosition`.
  useLayoutEffect(() => {
    if (Platform.OS === 'web') {
      position.scrollToAnchor();
    }
  }, [position, firstId]);

  const onScrollKeyChange = useEffectEvent(scrollToLastTurn);
  useLayoutEffect(() => onScrollKeyChange(), [scrollKey]);

  const onWindowInputChange = useEffectEvent(updateWindow);
  useEffect(() => onWindowInputChange(), [turns.length, viewportHeight]);

  return {
    position,
    mountedTurns: turns.slice(firstIndex),
    viewportHeight,
    needsOlderPage: isNearTop && firstIndex === 0,
    scrollToLastTurn: isLastOffScreen ? scrollToLastTurn : undefined,
    scrollProps: {
      scrollEventThrottle: 1,
      maintainVisibleContentPosition: { minIndexForVisible: 0 },
      keyboardDismissMode: KEYBOARD_DISMISS_MODE,
      onScrollBeginDrag: position.unlockAnchor,
      ...Platform.select<object>({
        web: {
          onWheel: position.unlockAnchor,
          onTouchMove: position.unlockAnchor,
        },
      }),
      onContentSizeChange() {
        position.handleLayout();
        updateWindow();
      },
      onLayout({ nativeEvent }) {
        setViewportHeight(nativeEvent.layout.height || viewportHeight);
        position.handleLayout();
      },
      onScroll({ nativeEvent }) {
        position.handleScroll(nativeEvent.contentOffset.y);
        updateWindow();
      },
    },
  };
}
