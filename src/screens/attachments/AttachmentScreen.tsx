import { formatFileSize } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import {
  Card,
  EmptyState,
  Group,
  Row,
  Screen,
  Spinner,
  Text,
} from '../../components';
import { formatCount } from '../../format';
import type { ScreenProps } from '../../navigation/routes';
import { formatStatus, getStatusDetail, STATE_ICONS } from './attachmentStates';
import { FileExcerpt } from './FileExcerpt';
import { TableOverview } from './TableOverview';
import {
  useAttachmentContent,
  type AttachmentContent,
} from './useAttachmentContent';

interface FileContentsProps extends AttachmentContent {
  onOpenMember(attachmentId: string): void;
}

function FileContents({
  detail: { sizeBytes, tables, members },
  excerpts,
  onOpenMember,
}: FileContentsProps): ReactElement {
  const isEmpty = excerpts.length === 0 && members.length === 0;
  return (
    <>
      <Text variant="small" color="quiet">
        {isEmpty
          ? 'Binnacle found no text in this file'
          : 'What Binnacle read from this file'}{' '}
        · {formatFileSize(sizeBytes)}
      </Text>
      {tables.map(({ columns, ...table }, index) => (
        <Card key={index}>
          <TableOverview
            {...table}
            columnNames={columns.map(({ name }) => name)}
          />
        </Card>
      ))}
      {excerpts.map((excerpt, index) => (
        <FileExcerpt key={index} {...excerpt} />
      ))}
      {members.length > 0 && (
        <Group title={formatCount(members.length, 'file')}>
          {members.map(member => (
            <Row
              key={member.id}
              icon={STATE_ICONS[member.state]}
              title={member.fileName}
              subtitle={formatStatus(member.state, getStatusDetail(member))}
              chevron={member.state === 'ready'}
              onPress={
                member.state === 'ready'
                  ? () => onOpenMember(member.id)
                  : undefined
              }
            />
          ))}
        </Group>
      )}
    </>
  );
}

/** Shows what was extracted from a file. Opened from a citation, it highlights the quoted sentences. */
export function AttachmentScreen({
  navigation,
  route: { params },
}: ScreenProps<'Attachment'>): ReactElement {
  const {
    value: content,
    error,
    reload,
  } = useAttachmentContent(params.attachmentId, params.citationId);
  return (
    <Screen scroll title={content?.detail.fileName ?? 'File'}>
      {content && (
        <FileContents
          {...content}
          onOpenMember={attachmentId =>
            navigation.push('Attachment', { attachmentId })
          }
        />
      )}
      {error !== undefined && (
        <EmptyState
          icon="alert-circle-outline"
          title="This file didn’t load"
          message={error}
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {!content && error === undefined && <Spinner label="Loading the file" />}
    </Screen>
  );
}
