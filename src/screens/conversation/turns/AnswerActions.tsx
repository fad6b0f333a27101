import type { DashboardComponent } from '@binnacle/protocol';
import {
  useContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';
import { IconButton, showToast } from '../../../components';
import { dashboardText } from '../../../dashboard/dashboardText';
import { usePlatform } from '../../../platform/platform';
import type { ShareOutcome } from '../../../platform/sharing';
import { makeStyles } from '../../../theme';
import { AskingContext } from '../useAsking';

const CONFIRMATIONS: Partial<Record<ShareOutcome, string>> = {
  copied: 'Copied',
  downloaded: 'Image saved',
};

async function reportShareOutcome(
  sharing: Promise<ShareOutcome>,
): Promise<void> {
  try {
    const confirmation = CONFIRMATIONS[await sharing];
    if (confirmation) {
      showToast(confirmation);
    }
  } catch {
    showToast('That didn’t work. Try again.', 'danger');
  }
}

interface AnswerActionsProps {
  runId: string;
  question: string;
  components: DashboardComponent[];
  /** The view to share as an image. */
  captureRef: RefObject<View | null>;
  repeatable: boolean;
  /** Additional buttons. */
  children?: ReactNode;
}

export function AnswerActions({
  runId,
  question,
  components,
  captureRef,
  repeatable,
  children,
}: AnswerActionsProps): ReactElement {
  const styles = useStyles();
  const { sharing } = usePlatform();
  const { canAsk, repeatRun } = useContext(AskingContext);

  async function copyAnswer(): Promise<ShareOutcome> {
    await sharing.copyText(dashboardText(components));
    return 'copied';
  }

  return (
    <View style={styles.actions}>
      {components.length > 0 && (
        <>
          <IconButton
            icon="copy-outline"
            label="Copy"
            onPress={() => reportShareOutcome(copyAnswer())}
          />
          <IconButton
            icon="share-outline"
            label="Share as text"
            onPress={() =>
              reportShareOutcome(sharing.shareText(dashboardText(components)))
            }
          />
          <IconButton
            icon="image-outline"
            label="Share as image"
            onPress={() =>
              captureRef.current &&
              reportShareOutcome(
                sharing.shareImage(captureRef.current, question),
              )
            }
          />
        </>
      )}
      {repeatable && (
        <IconButton
          icon="refresh-outline"
          label="Run again"
          disabled={!canAsk}
          onPress={() => repeatRun({ id: runId, question })}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: {
    flexDirection: 'row',
    marginTop: -space.xs,
    marginLeft: -space.sm,
  },
}));
