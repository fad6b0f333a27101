import { textWidth } from '../textWidth';
import type { Tick } from './numberTicks';
import { clamp, type Scale } from './scale';

export const LABEL_GAP = 8;

/** The room that a chart has, and the size of its lettering. */
export interface Frame {
  width: number;
  height: number;
  fontSize: number;
  lineHeight: number;
}

/** A box for text. Text that needs more than its lines ends in an ellipsis. */
export interface Label {
  text: string;
  left: number;
  top: number;
  width: number;
  lines: number;
  align: 'center' | 'right';
}

/** Labels along the foot, each under its tick or nudged in from the edge. */
export function footLabels(ticks: Tick[], scale: Scale, frame: Frame): Label[] {
  return ticks.map(({ at, text }) => {
    const width = Math.min(textWidth(text, frame.fontSize), frame.width);
    const left = clamp(scale(at) - width / 2, 0, frame.width - width);
    const top = frame.height - frame.lineHeight;
    return { text, left, top, width, lines: 1, align: 'center' };
  });
}

/** Labels down the left side, each level with its tick. */
export function sideLabels(
  ticks: Tick[],
  scale: Scale,
  { width, lineHeight }: Pick<Frame, 'width' | 'lineHeight'>,
): Label[] {
  return ticks.map(({ at, text }) => {
    const top = scale(at) - lineHeight / 2;
    return { text, left: 0, top, width, lines: 1, align: 'right' };
  });
}

function areApart(labels: Label[]): boolean {
  return labels.every((label, index) => {
    const before = labels[index - 1];
    return !before || before.left + before.width + LABEL_GAP <= label.left;
  });
}

/** The first choice of two or more ticks whose labels fit along the foot. */
export function firstThatFits(
  choices: Iterable<Tick[]>,
  scale: Scale,
  frame: Frame,
): Tick[] | undefined {
  for (const ticks of choices) {
    if (ticks.length > 1 && areApart(footLabels(ticks, scale, frame))) {
      return ticks;
    }
  }
  return undefined;
}

/** Every tick, then every second, every third, and so on, counted from zero. */
export function* thinned(ticks: Tick[], most: number): Generator<Tick[]> {
  const zero = ticks.findIndex(({ at }) => at === 0);
  for (let nth = Math.ceil(ticks.length / most); nth < ticks.length;) {
    const every = nth;
    yield ticks.filter((_, index) => (index - zero) % every === 0);
    nth = Math.ceil(nth * 1.2);
  }
}
