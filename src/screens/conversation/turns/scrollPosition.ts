import type { ScrollView, View } from 'react-native';
import { findAnchor, getAnchorOffset, type ScrollAnchor } from './scrollAnchor';

/** An upper bound on the relayout after a resize, and on an animated scroll. */
const ANCHOR_LOCK_MS = 800;

export interface ScrollPosition {
  setScrollView(scrollView: ScrollView | null): void;
  setTurnView(turnId: string, view: View | null): void;
  /** The anchor's scroll offset in the current layout. */
  getOffset(): number;
  getTurnOffset(turnId: string): number;
  /** On the web, a screen that is covered by another has no layout. */
  isHidden(): boolean;
  scrollToTurn(turnId: string, animated: boolean): void;
  scrollToAnchor(): void;
  handleScroll(scrollOffset: number): void;
  handleLayout(): void;
  /** Call when the user starts to scroll. */
  unlockAnchor(): void;
}

/** Tracks the scroll position as an anchor view, so that it can be restored after any relayout. */
export function createScrollPosition(): ScrollPosition {
  const turnViews = new Map<string, View>();
  let scrollView: ScrollView | null = null;
  let anchor: ScrollAnchor = [];
  /** The scroll offset at which `anchor` was selected, unless a lock has moved the view since. */
  let anchoredOffset: number | undefined;
  let turnWidth: number | undefined;
  // While locked, scroll events come from a resize or an animation, and keep the anchor.
  let lock = { expiresAt: 0, animated: false };

  function scrollToAnchor(animated = false): void {
    scrollView?.scrollTo({ y: getAnchorOffset(anchor), animated });
  }

  function isHidden(): boolean {
    return anchor[0]?.view.offsetWidth === 0;
  }

  function isLocked(): boolean {
    return isHidden() || Date.now() < lock.expiresAt;
  }

  function lockIfResized(): void {
    const previousWidth = turnWidth;
    turnWidth = anchor[0]?.view.offsetWidth;
    if (previousWidth !== undefined && turnWidth !== previousWidth) {
      lock = { expiresAt: Date.now() + ANCHOR_LOCK_MS, animated: false };
    }
  }

  /** True after a tile above the anchor, in the same turn, changes height. */
  function hasMovedWithinTurn(): boolean {
    return getAnchorOffset(anchor) !== getAnchorOffset(anchor.slice(0, 1));
  }

  function findTurnAt(scrollOffset: number): View | undefined {
    return [...turnViews.values()]
      .filter(({ offsetTop }) => offsetTop <= Math.max(scrollOffset, 0))
      .sort((a, b) => a.offsetTop - b.offsetTop)
      .at(-1);
  }

  function selectAnchor(scrollOffset: number): void {
    const turn = findTurnAt(scrollOffset);
    if (turn) {
      anchor = findAnchor(turn, scrollOffset - turn.offsetTop);
      anchoredOffset = scrollOffset;
    }
  }

  return {
    setScrollView(view) {
      scrollView = view;
    },
    setTurnView(turnId, view) {
      if (view) {
        turnViews.set(turnId, view);
      } else {
        turnViews.delete(turnId);
      }
    },
    getOffset: () => getAnchorOffset(anchor),
    getTurnOffset: turnId => turnViews.get(turnId)?.offsetTop ?? 0,
    isHidden,
    scrollToTurn(turnId, animated) {
      const turn = turnViews.get(turnId);
      anchor = turn ? findAnchor(turn, 0) : [];
      anchoredOffset = undefined;
      lock = {
        expiresAt: animated ? Date.now() + ANCHOR_LOCK_MS : 0,
        animated,
      };
      scrollToAnchor(animated);
    },
    scrollToAnchor,
    handleScroll(scrollOffset) {
      lockIfResized();
      // `offsetTop` is an integer, so a fractional offset could select the previous turn.
      const roundedOffset = Math.round(scrollOffset);
      if (isLocked()) {
        anchoredOffset = undefined;
      } else if (roundedOffset !== anchoredOffset) {
        // An event with an unchanged offset can arrive between a relayout and `handleLayout`.
        selectAnchor(roundedOffset);
      }
    },
    handleLayout() {
      lockIfResized();
      if (isLocked()) {
        scrollToAnchor(lock.animated);
      } else if (hasMovedWithinTurn()) {
        scrollToAnchor();
        selectAnchor(getAnchorOffset(anchor));
      }
    },
    unlockAnchor() {
      lock.expiresAt = 0;
    },
  };
}
