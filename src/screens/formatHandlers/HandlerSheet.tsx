import type { FormatHandler } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Button, Confirmation, Sheet } from '../../components';
import { CodeBlock } from '../../components/CodeBlock';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';

interface HandlerSheetProps {
  handler: FormatHandler;
  subtitle: string;
  onClose(): void;
}

export function HandlerSheet({
  handler: { id, formatName, code },
  subtitle,
  onClose,
}: HandlerSheetProps): ReactElement {
  const { http, sync } = useServices();
  const isOffline = useOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeHandler(): Promise<void> {
    await http.delete(`/format-handlers/${id}`);
    await sync.pull();
    onClose();
  }

  return (
    <Sheet
      title={`${formatName} handler`}
      subtitle={subtitle}
      icon="extension-puzzle-outline"
      onClose={onClose}
    >
      {isConfirming ? (
        <Confirmation
          message={`This handler won’t read any more ${formatName} files. Those it has already read stay as they are.`}
          label="Remove"
          onConfirm={removeHandler}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <>
          <Button
            variant="danger"
            icon="trash-outline"
            label="Remove handler"
            disabled={isOffline}
            onPress={() => setIsConfirming(true)}
          />
          <CodeBlock label="Handler code" text={code} />
        </>
      )}
    </Sheet>
  );
}
