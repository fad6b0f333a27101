import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import type { Series, Stop } from './chartData';
import type { ChartLayout } from './layout';
import { extentOf } from './scale';
import { seriesColor } from './seriesLook';

const DOT = 12;

interface CursorProps {
  layout: ChartLayout;
  stop: Stop;
  series: Series[];
}

/** Marks the chosen stop: a rule with a dot on each line, or a shade over its bars. */
export function Cursor({ layout, stop, series }: CursorProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const place = layout.place(stop.at);
  const shades = layout.kind === 'bar' && layout.pitch > 4;
  const breadth = shades ? layout.pitch : 1;
  const edge = place - breadth / 2;
  const [from, to] = extentOf(layout.levelRange);
  const box = layout.sideways
    ? { top: edge, height: breadth, left: from, width: to - from }
    : { left: edge, width: breadth, top: from, height: to - from };
  return (
    <>
      <View style={[shades ? styles.shade : styles.rule, box]} />
      {series.map(one => {
        const value = stop.points[one.index]?.y ?? null;
        if (layout.kind === 'bar' || value === null) {
          return null;
        }
        const dot = {
          left: place - DOT / 2,
          top: layout.level(value) - DOT / 2,
          backgroundColor: seriesColor(one, theme),
        };
        return <View key={one.index} style={[styles.dot, dot]} />;
      })}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  rule: { position: 'absolute', opacity: 0.5, backgroundColor: colors.quiet },
  shade: { position: 'absolute', backgroundColor: colors.hover },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
}));
