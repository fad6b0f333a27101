import type { AuditEntry } from '@binnacle/protocol';
import { memo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { agents, Row, Text, type IconName } from '../../components';
import { formatDateTime } from '../../format';
import { useServices } from '../../services';
import { AuditEntrySheet } from './AuditEntrySheet';
import { describeEntry } from './describeEntry';
import { OUTCOMES } from './outcomes';

function getIconName({ agent, actor }: AuditEntry): IconName {
  if (agent) {
    return agents[agent].icon;
  }
  return actor === 'scheduler' ? 'time-outline' : 'person-outline';
}

export const AuditEntryRow = memo(function ({
  entry,
}: {
  entry: AuditEntry;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const toolName = useStore(
    useServices().permissions.store,
    ({ items }) => items.find(({ tool }) => tool === entry.tool)?.name,
  );
  // Quoted, because many tool names are verb phrases, such as "Read journal".
  const sentence = describeEntry(entry, `“${toolName ?? entry.tool ?? ''}”`);
  const outcome = OUTCOMES[entry.outcome];
  return (
    <>
      <Row
        icon={getIconName(entry)}
        title={sentence}
        subtitle={`Entry ${entry.seq} · ${formatDateTime(entry.at)}`}
        trailing={
          <Text variant="small" weight="medium" color={outcome.color}>
            {outcome.label}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AuditEntrySheet
          entry={entry}
          title={sentence}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
