import type { ScrollView, View } from 'react-native';

/** How long a layout takes to settle after a resize, or a glide to end. */
const SETTLE_MS = 600;

interface Place {
  turn: View;
  /** How far the top of the viewport is below the top of the turn. */
  depth: number;
  /** The turn's size when the place was noted. */
  width: number;
  height: number;
}

export interface ReadingPlace {
  attachScroller(scroller: ScrollView | null): void;
  attachTurn(id: string, turn: View | null): void;
  /** The scroll offset that shows the place in the present layout. */
  offset(): number;
  /** In a browser, a screen that another one covers has no layout. */
  isHidden(): boolean;
  topOf(id: string): number;
  goTo(id: string, animated: boolean): void;
  onScroll(offset: number): void;
  onLayout(): void;
  /** The user has taken over, so the place is no longer held. */
  release(): void;
  restore(): void;
}

/** Where the user is reading, as a point in a turn, which outlives any layout. */
export function createReadingPlace(): ReadingPlace {
  const turns = new Map<string, View>();
  let scroller: ScrollView | null = null;
  let place: Place | undefined;
  let width: number | undefined;
  let hold = { until: 0, animated: false };

  function note(turn: View | undefined, depth: number): void {
    place = turn && {
      turn,
      depth,
      width: turn.offsetWidth,
      height: turn.offsetHeight,
    };
  }

  function isHidden(): boolean {
    return place?.turn.offsetWidth === 0;
  }

  function resized(): boolean {
    return place?.width !== place?.turn.offsetWidth;
  }

  function offset(): number {
    if (!place) {
      return 0;
    }
    const scale = resized() ? place.turn.offsetHeight / place.height : 1;
    return place.turn.offsetTop + place.depth * scale;
  }

  /** Scrolling that a resize or a glide causes must not move the place. */
  function isHeld(): boolean {
    const before = width;
    width = place?.turn.offsetWidth;
    if (before !== undefined && width !== before) {
      hold = { until: Date.now() + SETTLE_MS, animated: false };
    }
    return isHidden() || Date.now() < hold.until;
  }

  return {
    attachScroller(view) {
      scroller = view;
    },
    attachTurn(id, turn) {
      if (turn) {
        turns.set(id, turn);
      } else {
        turns.delete(id);
      }
    },
    offset,
    isHidden,
    topOf: id => turns.get(id)?.offsetTop ?? 0,
    goTo(id, animated) {
      note(turns.get(id), 0);
      hold = { until: animated ? Date.now() + SETTLE_MS : 0, animated };
      scroller?.scrollTo({ y: offset(), animated });
    },
    onScroll(y) {
      if (!isHeld()) {
        const [turn] = [...turns.values()]
          .filter(({ offsetTop }) => offsetTop <= Math.max(y, 0) + 1)
          .sort((a, b) => b.offsetTop - a.offsetTop);
        note(turn, y - (turn?.offsetTop ?? 0));
      }
    },
    onLayout() {
      if (isHeld()) {
        scroller?.scrollTo({ y: offset(), animated: hold.animated });
      }
    },
    release() {
      hold.until = 0;
    },
    restore: () => scroller?.scrollTo({ y: offset(), animated: false }),
  };
}
