import { useState, type ReactElement } from 'react';
import { Button, Confirmation, Sheet } from '../../../components';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';

interface DeleteTaskButtonProps {
  taskId: string;
  onDeleted: () => void;
}

export function DeleteTaskButton({
  taskId,
  onDeleted,
}: DeleteTaskButtonProps): ReactElement {
  const { tasks } = useServices();
  const offline = useOffline();
  const [sheetOpen, setSheetOpen] = useState(false);
  const closeSheet = (): void => setSheetOpen(false);

  async function deleteTask(): Promise<void> {
    await tasks.deleteTask(taskId);
    closeSheet();
    onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        label="Delete task"
        disabled={offline}
        onPress={() => setSheetOpen(true)}
      />
      <Sheet visible={sheetOpen} title="Delete task?" onClose={closeSheet}>
        <Confirmation
          message="It won’t run again. Its results stay in the conversation."
          label="Delete"
          onConfirm={deleteTask}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}
