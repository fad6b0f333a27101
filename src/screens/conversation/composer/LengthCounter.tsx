import { MAX_MESSAGE_LENGTH } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { Text } from '../../../components';
import { formatCount, formatNumber } from '../../../format';
import { makeStyles } from '../../../theme';

const SHOWN_FROM = MAX_MESSAGE_LENGTH * 0.9;

/** Text over the limit is kept for the user to shorten, never cut off. */
export function LengthCounter({
  length,
}: {
  length: number;
}): ReactElement | null {
  const styles = useStyles();
  if (length < SHOWN_FROM) {
    return null;
  }
  const excess = length - MAX_MESSAGE_LENGTH;
  return (
    <Text
      tabular
      role={excess > 0 ? 'alert' : undefined}
      variant="small"
      align="right"
      color={excess > 0 ? 'danger' : 'quiet'}
      style={styles.counter}
    >
      {excess > 0 && `${formatCount(excess, 'character')} too many · `}
      {formatNumber(length)} / {formatNumber(MAX_MESSAGE_LENGTH)}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  counter: { paddingHorizontal: space.lg },
}));
