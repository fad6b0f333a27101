import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { ChartData, Series } from './chartData';
import type { ChartLayout } from './layout';
import { seriesColor, seriesDashes } from './seriesLook';
import { barShapes, gridLine, lineShapes } from './shapes';

interface SeriesProps {
  data: ChartData;
  series: Series;
  layout: ChartLayout;
}

function Line({ data, series, layout }: SeriesProps): ReactElement {
  const theme = useTheme();
  const color = seriesColor(series, theme);
  const { line, band, dots } = lineShapes(data, series, layout);
  const isDense = data.stops.length > layout.width / 2;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {band !== '' && <Path d={band} fill={color} fillOpacity={0.16} />}
      <Path
        d={line}
        stroke={color}
        strokeWidth={isDense ? 1.25 : 2.25}
        strokeDasharray={seriesDashes(series, theme)}
      />
      {dots !== '' && (
        <Path d={dots} stroke={color} strokeWidth={isDense ? 3 : 6.5} />
      )}
    </G>
  );
}

function Bars({ data, series, layout }: SeriesProps): ReactElement {
  const theme = useTheme();
  const color = seriesColor(series, theme);
  const dashes = seriesDashes(series, theme);
  const { bars, whiskers } = barShapes(data, series, layout);
  return (
    <G>
      <Path
        d={bars}
        fill={color}
        {...(dashes && {
          fillOpacity: 0.3,
          stroke: color,
          strokeDasharray: dashes,
        })}
      />
      {whiskers !== '' && <Path d={whiskers} stroke={color} strokeWidth={2} />}
    </G>
  );
}

interface DrawingProps {
  data: ChartData;
  layout: ChartLayout;
}

function Shapes({ data, layout }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  const Marks = layout.kind === 'line' ? Line : Bars;
  const crossesZero = layout.gridValues.some(value => value < 0);
  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.gridValues.map(value => (
        <Path
          key={value}
          d={gridLine(layout, value)}
          stroke={crossesZero && value === 0 ? colors.quiet : colors.line}
        />
      ))}
      {data.series.map(series => (
        <Marks key={series.index} data={data} series={series} layout={layout} />
      ))}
    </Svg>
  );
}

export const Drawing = memo(Shapes);
