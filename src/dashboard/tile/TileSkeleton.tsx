import { sectionOf } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import type { Slot } from '../grid/slots';

type Bar = [width: `${number}%`, height: number];

const TITLE: Bar = ['40%', 14];
const LINE: Bar = ['100%', 12];
const LAST_LINE: Bar = ['65%', 12];

/** About as tall as what will replace them, so that little moves when it does. */
const BARS: Record<string, Bar[]> = {
  metric: [['50%', 34], LAST_LINE],
  chart: [['100%', 240]],
  table: [['100%', 260]],
};

export function TileSkeleton({ slot }: { slot: Slot }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const isLead = sectionOf(slot.order) === 'answer';
  const prose = isLead ? [LINE, LAST_LINE] : [LINE, LINE, LINE, LAST_LINE];
  return (
    <View style={styles.bars}>
      {[TITLE, ...(BARS[slot.type] ?? prose)].map(([width, height], index) => (
        <Skeleton key={index} width={width} height={height * fontScale} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ fontScale, space }) => ({
  bars: { gap: space.md * fontScale, paddingVertical: space.xs },
}));
