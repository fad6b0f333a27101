import type { HostInstance } from 'react-native';

/** A view with a smaller visible height, in dp, is not used as an anchor. */
const MIN_VISIBLE_HEIGHT = 32;

interface AnchorLevel {
  view: HostInstance;
  /** The distance from the top of `view` down to the top of the viewport. */
  offset: number;
}

/** The nested views at the top of the viewport, from a turn inwards. */
export type ScrollAnchor = AnchorLevel[];

export function findAnchor(view: HostInstance, offset: number): ScrollAnchor {
  const children = offset > 0 ? ([...view.children] as HostInstance[]) : [];
  const child = children.find(
    ({ offsetTop, offsetHeight }) =>
      offsetTop + offsetHeight > offset + MIN_VISIBLE_HEIGHT,
  );
  const innerLevels = child ? findAnchor(child, offset - child.offsetTop) : [];
  return [{ view, offset }, ...innerLevels];
}

/** The scroll offset that returns the innermost mounted view of `anchor` to its recorded position. */
export function getAnchorOffset(anchor: ScrollAnchor): number {
  let viewTop = 0;
  let scrollOffset = 0;
  for (const { view, offset } of anchor) {
    if (view.isConnected) {
      viewTop += view.offsetTop;
      scrollOffset = viewTop + Math.min(offset, view.offsetHeight);
    }
  }
  return scrollOffset;
}
