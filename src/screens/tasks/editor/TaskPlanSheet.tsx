import { useCallback, useEffect, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Group,
  Row,
  Sheet,
  showToast,
  Spinner,
  Text,
} from '../../../components';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../services';
import { RequiredToolRow } from './RequiredToolRow';

interface TaskPlanSheetProps {
  taskId: string;
  onClose: () => void;
}

/** Lists what would block the saved task's runs, and closes itself if nothing would. */
export function TaskPlanSheet({
  taskId,
  onClose,
}: TaskPlanSheetProps): ReactElement {
  const { tasks } = useServices();
  const { value: plan, error } = useRequest(
    useCallback(() => tasks.fetchPlan(taskId), [tasks, taskId]),
  );

  const blockedTools =
    plan?.tools.filter(({ decision }) => decision !== 'allowed') ?? [];
  const isRunnable = plan && !plan.question && blockedTools.length === 0;
  useEffect(() => {
    if (isRunnable) {
      showToast('Task saved');
      onClose();
    }
  }, [isRunnable, onClose]);

  return (
    <Sheet icon="checkmark" title="Task saved" onClose={onClose}>
      {!plan && error === undefined && (
        <Row title="Checking which tools it needs…" trailing={<Spinner />} />
      )}
      {error !== undefined && (
        <Banner title="Couldn’t check which tools it needs" message={error} />
      )}
      {plan?.question !== undefined && (
        <Banner
          icon="help-circle-outline"
          title="It may need more detail"
          message={`The assistant would ask “${plan.question}” Edit the task to include your answer.`}
        />
      )}
      {blockedTools.length > 0 && (
        <>
          <Text variant="callout" color="secondary">
            Allow the tools it needs, so that it can run while you’re away. A
            run that has to ask fails after 10 minutes without an answer.
          </Text>
          <Group>
            {blockedTools.map(tool => (
              <RequiredToolRow key={tool.tool} permission={tool} />
            ))}
          </Group>
        </>
      )}
      <Button variant="secondary" label="Done" onPress={onClose} />
    </Sheet>
  );
}
