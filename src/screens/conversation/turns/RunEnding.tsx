import type { Run } from '@binnacle/protocol';
import { useContext, type ReactElement } from 'react';
import { Banner } from '../../../components';
import { makeStyles } from '../../../theme';
import { AskingContext } from '../useAsking';

/** Says why a run ended without finishing. */
export function RunEnding({
  state,
  error,
  question,
}: Pick<Run, 'state' | 'error' | 'question'>): ReactElement | null {
  const styles = useStyles();
  const { canAsk, ask } = useContext(AskingContext);
  switch (state) {
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="This didn’t finish"
          message={error ?? ''}
          action={
            canAsk
              ? { label: 'Retry', onPress: () => ask(question) }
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
