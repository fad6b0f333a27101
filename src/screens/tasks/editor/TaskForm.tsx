import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Group,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '../../../components';
import { useOffline } from '../../../stores/hooks';
import { formatRunTime, formatTimezone } from '../scheduleText';
import { ConversationField } from './ConversationField';
import { DeleteTaskButton } from './DeleteTaskButton';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import type { TaskFormValues } from './formValues';
import { ScheduleFields } from './ScheduleFields';
import { TaskPlanSheet } from './TaskPlanSheet';
import { useTaskForm } from './useTaskForm';

interface TaskFormProps {
  /** Undefined for a new task. */
  taskId?: string;
  initialValues: TaskFormValues;
  onClose: () => void;
}

export function TaskForm({
  taskId,
  initialValues,
  onClose,
}: TaskFormProps): ReactElement {
  const offline = useOffline();
  const form = useTaskForm(taskId, initialValues);
  const { values, errors, nextRunAt, updateValues } = form;

  // onClose runs in an effect, after the render that disables DiscardChangesGuard.
  const [closing, setClosing] = useState(false);
  useEffect(() => {
    if (closing) {
      onClose();
    }
  }, [closing, onClose]);

  return (
    <>
      <TextField
        multiline
        label="What should the assistant do?"
        placeholder="What’s the weather in Oslo today?"
        hint="Each run starts afresh, so name places and topics in full."
        value={values.prompt}
        error={errors.prompt}
        onChangeText={prompt => updateValues({ prompt })}
        style={styles.prompt}
      />
      <ConversationField
        value={values.conversationId}
        onChange={conversationId => updateValues({ conversationId })}
      />
      <ScheduleFields values={values} errors={errors} onChange={updateValues} />
      <Group>
        <SwitchRow
          label="Active"
          value={values.active}
          onChange={active => updateValues({ active })}
        />
        <Row
          title="Next run"
          subtitle={formatTimezone(values.timezone)}
          trailing={
            <Text
              variant="callout"
              color="secondary"
              align="right"
              style={styles.nextRun}
            >
              {nextRunAt
                ? formatRunTime(nextRunAt, new Date(), values.timezone)
                : 'Not scheduled'}
            </Text>
          }
        />
      </Group>
      {form.saveError !== undefined && (
        <Banner tone="danger" title="Not saved" message={form.saveError}>
          {form.conflictingPrompt !== undefined && (
            <Text variant="small" selectable>
              {`Save again to replace the other device’s version:\n“${form.conflictingPrompt}”`}
            </Text>
          )}
        </Banner>
      )}
      <Button
        label="Save task"
        busy={form.saving}
        disabled={offline}
        onPress={form.submitForm}
      />
      {taskId !== undefined && (
        <DeleteTaskButton taskId={taskId} onDeleted={() => setClosing(true)} />
      )}
      <DiscardChangesGuard enabled={form.dirty && !closing} />
      {form.savedTaskId !== undefined && !closing && (
        <TaskPlanSheet
          taskId={form.savedTaskId}
          onClose={() => setClosing(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 96, textAlignVertical: 'top' },
  nextRun: { maxWidth: '65%' },
});
