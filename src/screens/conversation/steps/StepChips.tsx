import { isFinal, type AgentStep, type Run } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { makeStyles } from '../../../theme';
import { StepChip } from './StepChip';
import {
  FINISHING,
  getStepDisplay,
  PLANNING,
  type StepDisplay,
} from './stepDisplay';
import { StepSheet } from './StepSheet';

export function StepChips({
  state,
  steps,
  prompt,
}: Pick<Run, 'state' | 'steps' | 'prompt'>): ReactElement {
  const styles = useStyles();
  const { extraWide } = useLayout();
  const [openId, setOpenId] = useState<string>();
  const open = steps.find(({ id }) => id === openId);
  const live = !isFinal(state);
  const getDisplay = (step: AgentStep): StepDisplay =>
    getStepDisplay(step, step.tool === prompt?.tool);
  const chips = (
    <View
      aria-live="polite"
      style={[styles.chips, extraWide && styles.wrapped]}
    >
      {steps.map(step => (
        <StepChip
          key={step.id}
          display={getDisplay(step)}
          live={live}
          compact={!extraWide && steps.length > 1}
          onPress={() => setOpenId(step.id)}
        />
      ))}
      {live && steps.every(({ status }) => status !== 'pending') && (
        <StepChip live display={steps.length > 0 ? FINISHING : PLANNING} />
      )}
    </View>
  );
  return (
    <>
      {/* One row in a narrow column, so that a changing label never moves the dashboard. */}
      {extraWide ? (
        chips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {chips}
        </ScrollView>
      )}
      {open && (
        <StepSheet
          step={open}
          state={getDisplay(open).state}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, marginHorizontal: -space.screen },
  stripContent: { paddingHorizontal: space.screen },
}));
