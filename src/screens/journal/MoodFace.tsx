import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';

/** Indexed by `mood - 1`. */
export const MOOD_LABELS = ['Awful', 'Low', 'Okay', 'Good', 'Great'];

const MOUTH_PATHS = [
  'M8 17 Q12 11.5 16 17',
  'M8.5 16.2 Q12 13.8 15.5 16.2',
  'M8.5 15.2 H15.5',
  'M8.5 14.5 Q12 17.5 15.5 14.5',
  'M7.8 13.6 H16.2 A4.25 4.25 0 0 1 7.8 13.6 Z',
];

interface MoodFaceProps {
  /** From 1 to 5. */
  mood: number;
  size: number;
  color: ColorName;
}

/** Decorative: the parent element carries the accessible name. */
export function MoodFace({ mood, size, color }: MoodFaceProps): ReactElement {
  const paint = useTheme().colors[color];
  const outline = { fill: 'none', stroke: paint, strokeWidth: 1.5 };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10} {...outline} />
      <Circle cx={8.8} cy={9.6} r={1.15} fill={paint} />
      <Circle cx={15.2} cy={9.6} r={1.15} fill={paint} />
      <Path
        d={MOUTH_PATHS[mood - 1]}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...outline}
      />
    </Svg>
  );
}
