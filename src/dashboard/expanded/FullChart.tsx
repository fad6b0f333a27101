import type { ChartPayload } from '@binnacle/protocol';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../components';
import { makeStyles } from '../../theme';
import { Chart } from '../chart/Chart';
import { chartTable } from '../chart/chartTable';
import type { ChartKind } from '../chart/layout';
import { FullTable } from './FullTable';
import { Page } from './Page';

const VIEWS = [
  { value: 'line', label: 'Line' },
  { value: 'bar', label: 'Bar' },
  { value: 'data', label: 'Data' },
] as const;

interface FullChartProps {
  id: string;
  chart: ChartPayload;
  foot: ReactNode;
}

function ChartRows({ id, chart, foot }: FullChartProps): ReactElement {
  const table = useMemo(() => chartTable(chart), [chart]);
  return <FullTable id={id} table={table} foot={foot} />;
}

export function FullChart({ id, chart, foot }: FullChartProps): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState<ChartKind | 'data'>(chart.kind);
  return (
    <>
      <View style={styles.switch}>
        <Segmented
          label="Show as"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'data' ? (
        <ChartRows id={id} chart={chart} foot={foot} />
      ) : (
        <Page>
          <Chart id={id} chart={chart} kind={view} />
          {foot}
        </Page>
      )}
    </>
  );
}

const useStyles = makeStyles(({ fontScale, size, space }) => ({
  switch: {
    maxWidth: size.dialog * fontScale,
    paddingHorizontal: space.screen,
    paddingBottom: space.md,
  },
}));
