import type { ChartPayload } from '@binnacle/protocol';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { choose, useChoices } from '../choices';
import { Note } from '../tile/Note';
import { readChart } from './chartData';
import type { ChartKind } from './layout';
import { Legend } from './Legend';
import { Plot } from './Plot';

interface ChartProps {
  id: string;
  chart: ChartPayload;
  kind: ChartKind;
}

export function Chart({ id, chart, kind }: ChartProps): ReactElement {
  const styles = useStyles();
  const { hiddenSeries } = useChoices(id);
  const data = useMemo(() => readChart(chart), [chart]);
  const visibleData = useMemo(
    () => ({
      ...data,
      series: data.series.filter(({ index }) => !hiddenSeries?.includes(index)),
    }),
    [data, hiddenSeries],
  );
  if (chart.series.every(({ points }) => points.every(({ y }) => y === null))) {
    return <Note>No values to draw</Note>;
  }
  return (
    <>
      <View style={styles.plot}>
        <Plot data={visibleData} kind={kind} unit={chart.unit} />
      </View>
      <Legend
        series={data.series}
        unit={chart.unit}
        hidden={hiddenSeries ?? []}
        onChange={hidden => choose(id, { hiddenSeries: hidden })}
      />
    </>
  );
}

const useStyles = makeStyles(({ fontScale }) => ({
  plot: { flexGrow: 1, minHeight: 150 + 60 * fontScale },
}));
