import { createScrollPosition } from './scrollPosition';

function createView(offsetTop, offsetHeight, children = []) {
  return {
    offsetTop,
    offsetHeight,
    offsetWidth: 390,
    isConnected: true,
    children,
  };
}

/** One turn of two 500 dp tiles, scrolled 100 dp into the second. */
function createScrolledTurn() {
  const visibleTile = createView(500, 500);
  const turn = createView(0, 1000, [createView(0, 500), visibleTile]);
  const scrollTo = jest.fn();
  const position = createScrollPosition();
  position.setScrollView({ scrollTo });
  position.setTurnView('turn', turn);
  position.handleScroll(600);
  position.handleLayout();
  return { position, turn, visibleTile, scrollTo };
}

test('follows the visible tile when a tile above it grows', () => {
  const { position, visibleTile, scrollTo } = createScrolledTurn();
  visibleTile.offsetTop += 80;
  position.handleLayout();
  expect(scrollTo).toHaveBeenCalledWith({ y: 680, animated: false });
});

test('does not interrupt scrolling when content grows below', () => {
  const { position, turn, scrollTo } = createScrolledTurn();
  turn.offsetHeight += 300;
  position.handleLayout();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('ignores the scroll event that a rotation causes', () => {
  const { position, turn, visibleTile, scrollTo } = createScrolledTurn();
  turn.offsetWidth = 844;
  visibleTile.offsetTop = 200;
  position.handleScroll(0);
  position.handleLayout();
  expect(scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
});

test('falls back to the offset in the turn when the visible tile unmounts', () => {
  const { position, visibleTile } = createScrolledTurn();
  Object.assign(visibleTile, { isConnected: false, offsetTop: 0 });
  expect(position.getOffset()).toBe(600);
});

test('ignores a repeated scroll event that arrives after a relayout', () => {
  const { position, visibleTile } = createScrolledTurn();
  visibleTile.offsetTop += 80;
  position.handleScroll(600);
  expect(position.getOffset()).toBe(680);
});

test('ignores the scroll event of a correction that arrives after a second relayout', () => {
  const { position, visibleTile } = createScrolledTurn();
  visibleTile.offsetTop += 80;
  position.handleLayout();
  visibleTile.offsetTop += 20;
  position.handleScroll(680);
  expect(position.getOffset()).toBe(700);
});
