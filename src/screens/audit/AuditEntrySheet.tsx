import type { AuditEntry } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '../../components';
import { DetailList } from '../../components/DetailList';
import { formatDateTime } from '../../format';
import { flattenFacts } from './flattenFacts';
import { OUTCOMES } from './outcomes';

interface AuditEntrySheetProps {
  entry: AuditEntry;
  title: string;
  onClose: () => void;
}

export function AuditEntrySheet({
  entry,
  title,
  onClose,
}: AuditEntrySheetProps): ReactElement {
  const [showsRecord, setShowsRecord] = useState(false);
  const { seq, at, action, outcome, detail, personal, prevHash, hash } = entry;
  return (
    <Sheet
      title={title}
      subtitle={`Entry ${seq} · ${formatDateTime(at)}`}
      onClose={onClose}
    >
      <DetailList
        details={[
          { label: 'Outcome', value: OUTCOMES[outcome].label },
          ...flattenFacts(personal),
        ]}
      />
      <Button
        variant="secondary"
        label={
          showsRecord ? 'Hide technical details' : 'Show technical details'
        }
        onPress={() => setShowsRecord(!showsRecord)}
      />
      {showsRecord && (
        <DetailList
          details={flattenFacts({
            action,
            at,
            detail,
            previousHash: prevHash,
            hash,
          })}
        />
      )}
    </Sheet>
  );
}
