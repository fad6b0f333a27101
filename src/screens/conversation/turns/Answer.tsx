import { isFinal, type Message } from '@binnacle/protocol';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dashboard } from '../../../dashboard/Dashboard';
import { makeStyles } from '../../../theme';
import { RepeatButton } from '../../tasks/RepeatButton';
import { ScheduledRunHeader } from '../../tasks/ScheduledRunHeader';
import { StepChips } from '../steps/StepChips';
import { AnswerActions } from './AnswerActions';
import { RunEnding } from './RunEnding';
import { useCardActions } from './useCardActions';

export function Answer({ message }: { message: Message }): ReactElement {
  const { run, components } = message;
  const styles = useStyles();
  const captureRef = useRef<View>(null);
  const onAction = useCardActions(run);
  const placeholders = run?.placeholders ?? [];
  return (
    <View
      role="article"
      aria-label="Answer"
      aria-busy={run && !isFinal(run.state)}
      style={styles.answer}
    >
      {run?.scheduledFor !== undefined && (
        <ScheduledRunHeader
          prompt={run.question}
          scheduledFor={run.scheduledFor}
          startedAt={message.createdAt}
        />
      )}
      {run && (
        <StepChips state={run.state} steps={run.steps} prompt={run.prompt} />
      )}
      {components.length + placeholders.length > 0 && (
        <View ref={captureRef} collapsable={false} style={styles.capture}>
          <Dashboard
            components={components}
            placeholders={placeholders}
            onAction={onAction}
          />
        </View>
      )}
      {run && (
        <RunEnding
          id={run.id}
          state={run.state}
          error={run.error}
          question={run.question}
        />
      )}
      {run && isFinal(run.state) && (
        <AnswerActions
          runId={run.id}
          question={run.question}
          components={components}
          captureRef={captureRef}
          repeatable={run.state !== 'failed'}
        >
          {run.state === 'completed' && !run.scheduledFor && (
            <RepeatButton message={message} />
          )}
        </AnswerActions>
      )}
    </View>
  );
}

const GAP = 6;

const useStyles = makeStyles(({ colors }) => ({
  answer: { gap: GAP },
  // The padding frames the shared image and takes no room on the screen.
  capture: { margin: -GAP, padding: GAP, backgroundColor: colors.canvas },
}));
