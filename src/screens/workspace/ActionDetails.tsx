import type { Detail, DeviceAction, DeviceOperation } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { Text } from '../../components';
import { DetailList } from '../../components/DetailList';
import { ContentPreview } from './ContentPreview';

const OPERATIONS: Record<DeviceOperation, { name: string; effect?: string }> = {
  list: {
    name: 'List folder',
    effect: 'The names and sizes of its files are sent to your server.',
  },
  read: { name: 'Read file', effect: 'Its contents are sent to your server.' },
  write: { name: 'Write file' },
  move: { name: 'Move file' },
  delete: { name: 'Delete file', effect: 'This can’t be undone.' },
};

function formatFullPath({ folderPath }: DeviceAction, path: string): string {
  return path ? `${folderPath}/${path}` : folderPath;
}

export function ActionDetails({
  action,
}: {
  action: DeviceAction;
}): ReactElement {
  const { name, effect } = OPERATIONS[action.operation];
  const details: Detail[] = [
    { label: 'Operation', value: name },
    { label: 'Path', value: formatFullPath(action, action.path) },
  ];
  if (action.operation === 'move') {
    details.push({
      label: 'New path',
      value: formatFullPath(action, action.destination),
    });
  }
  return (
    <>
      <DetailList details={details} />
      {effect !== undefined && (
        <Text variant="callout" color="secondary">
          {effect}
        </Text>
      )}
      {action.operation === 'write' && (
        <ContentPreview content={action.content} />
      )}
    </>
  );
}
