import type { Run } from '@binnacle/protocol';
import { useContext, type ReactElement } from 'react';
import { Banner } from '../../../components';
import { makeStyles } from '../../../theme';
import { AskingContext } from '../useAsking';

/** Says why a run ended without finishing. */
export function RunEnding({
  id,
  state,
  error,
  question,
}: Pick<Run, 'id' | 'state' | 'error' | 'question'>): ReactElement | null {
  const styles = useStyles();
  const { canAsk, repeatRun } = useContext(AskingContext);
  switch (state) {
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="This didn’t finish"
          message={error ?? ''}
          action={
            canAsk
              ? { label: 'Retry', onPress: () => repeatRun({ id, question }) }
              : undefined
          }
          style={styles.ending}
        />
      );
    case 'cancelled':
      return (
        <Banner
          icon="stop-circle-outline"
          message="Stopped before it finished."
          style={styles.ending}
        />
      );
    default:
      return null;
  }
}

const useStyles = makeStyles(({ space }) => ({
  ending: { marginTop: space.sm },
}));
