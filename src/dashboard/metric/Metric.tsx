import type { MetricPayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { textWidth } from '../textWidth';
import { Note } from '../tile/Note';
import { useSize } from '../useSize';
import { deltaText, metricFigure } from './metricWords';

/** The metric type's size, with a little more for its bold digits. */
const MEASURED_SIZE = 36;
const LARGE = 2.4;

interface MetricProps {
  metric: MetricPayload;
  large: boolean;
}

export function Metric({ metric, large }: MetricProps): ReactElement {
  const styles = useStyles();
  const { type, fontScale } = useTheme();
  const { width, measured } = useSize();
  const { figure, unit } = metricFigure(metric);
  const { delta } = metric;
  // A long figure shrinks: broken over two lines, it would read as two numbers.
  const fitting = width / textWidth(figure, MEASURED_SIZE * fontScale) || 1;
  const growth = large ? LARGE : 1;
  const size = {
    fontSize: type.metric.fontSize * Math.min(growth, fitting),
    lineHeight: type.metric.lineHeight * growth,
  };
  return (
    <View {...measured}>
      <View accessible style={styles.figure}>
        <Text selectable variant="metric" style={[styles.digits, size]}>
          {figure}
        </Text>
        <Text variant={large ? 'title' : 'label'} weight="medium" color="quiet">
          {unit}
        </Text>
      </View>
      {delta !== undefined && (
        <Note>
          {delta !== 0 && (
            <>
              <Icon
                name={delta > 0 ? 'arrow-up' : 'arrow-down'}
                size={13}
              />{' '}
            </>
          )}
          {deltaText(metric)}
        </Note>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs + 1,
  },
  digits: { letterSpacing: -0.5 },
}));
