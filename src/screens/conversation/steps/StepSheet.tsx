import type { AgentStep, Detail } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { agents, Banner, Sheet, Text } from '../../../components';
import { formatDuration } from '../../../format';

interface StepSheetProps {
  step: AgentStep;
  state: string;
  onClose(): void;
}

function timeTaken({ startedAt, endedAt }: AgentStep): Detail[] {
  if (!endedAt) {
    return [];
  }
  const elapsed = Date.parse(endedAt) - Date.parse(startedAt);
  return [{ label: 'Time taken', value: formatDuration(elapsed) }];
}

/** Details that share a label, such as the pages read, stand under it together. */
function grouped(details: Detail[]): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { label, value } of details) {
    groups.set(label, [...(groups.get(label) ?? []), value]);
  }
  return [...groups];
}

/** What a step did: its queries, the pages it read, the rows it used. */
export function StepSheet({
  step,
  state,
  onClose,
}: StepSheetProps): ReactElement {
  const agent = agents[step.agent];
  return (
    <Sheet
      title={step.name}
      subtitle={`${agent.label} agent · ${state}`}
      icon={agent.icon}
      onClose={onClose}
    >
      {step.error !== undefined && (
        <Banner tone="danger" message={step.error} />
      )}
      {grouped([...step.details, ...timeTaken(step)]).map(([label, values]) => (
        <View key={label} style={styles.group}>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
          {values.map((value, index) => (
            <Text key={index} selectable variant="callout">
              {value}
            </Text>
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: 3 } });
