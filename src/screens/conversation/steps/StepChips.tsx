import { isFinal, type AgentStep, type Run } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepChip } from './StepChip';
import { FINISHING, PLANNING, stepLook, type StepLook } from './stepLook';
import { StepSheet } from './StepSheet';

export function StepChips({
  state,
  steps,
  prompt,
}: Pick<Run, 'state' | 'steps' | 'prompt'>): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const open = steps.find(({ id }) => id === openId);
  const live = !isFinal(state);
  const lookOf = (step: AgentStep): StepLook =>
    stepLook(step, step.tool === prompt?.tool);
  return (
    <View aria-live="polite" style={styles.chips}>
      {steps.map(step => (
        <StepChip
          key={step.id}
          look={lookOf(step)}
          live={live}
          onPress={() => setOpenId(step.id)}
        />
      ))}
      {live && steps.every(({ status }) => status !== 'pending') && (
        <StepChip live look={steps.length > 0 ? FINISHING : PLANNING} />
      )}
      {open && (
        <StepSheet
          step={open}
          state={lookOf(open).state}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
