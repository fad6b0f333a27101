import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onKeys, Text, Touchable } from '../../components';
import { makeStyles } from '../../theme';
import type { Series } from './chartData';
import { legendText } from './chartWords';
import { Swatch } from './Swatch';

interface LegendProps {
  series: Series[];
  unit?: string;
  hidden: number[];
  onChange: (hidden: number[]) => void;
}

export function Legend({
  series,
  unit,
  hidden,
  onChange,
}: LegendProps): ReactElement {
  const styles = useStyles();

  function toggle({ index }: Series): void {
    const next = hidden.includes(index)
      ? hidden.filter(other => other !== index)
      : [...hidden, index];
    // Hiding the last one would leave an empty chart, so it brings all back.
    onChange(next.length < series.length ? next : []);
  }

  return (
    <View style={styles.legend}>
      {series.map(one => {
        const off = hidden.includes(one.index);
        return (
          <Touchable
            key={one.index}
            role="checkbox"
            aria-checked={!off}
            onPress={() => toggle(one)}
            {...onKeys({ ' ': () => toggle(one) })}
            style={styles.entry}
          >
            <Swatch series={one} dimmed={off} />
            <Text
              variant="caption"
              color="quiet"
              numberOfLines={2}
              style={[styles.name, off && styles.struck]}
            >
              {legendText(one, unit)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -space.sm,
  },
  entry: {
    maxWidth: '100%',
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    borderRadius: radius.small,
  },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
