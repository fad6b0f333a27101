import type { AttachmentState } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  Spinner,
  Text,
  Touchable,
} from '../../components';
import { makeStyles } from '../../theme';
import { formatStatus, STATE_ICONS } from './attachmentStates';

export interface ChipAction {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface FileChipProps {
  fileName: string;
  state: AttachmentState;
  /** The size, the percentage uploaded or the cause of a failure. */
  detail: string;
  /** The uploaded fraction, from 0 to 1. */
  progress?: number;
  action?: ChipAction;
  onOpen?: () => void;
  onRemove?: () => void;
}

export function FileChip({
  fileName,
  state,
  detail,
  progress,
  action,
  onOpen,
  onRemove,
}: FileChipProps): ReactElement {
  const styles = useStyles();
  const icon = STATE_ICONS[state];
  const hasFailed = state === 'failed';
  const summary = (
    <>
      {icon ? (
        <Icon name={icon} color={hasFailed ? 'danger' : 'secondary'} />
      ) : (
        <Spinner size={20} />
      )}
      <View style={styles.labels}>
        <Text
          variant="small"
          weight="medium"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {fileName}
        </Text>
        <Text
          tabular
          variant="caption"
          color={hasFailed ? 'danger' : 'quiet'}
          aria-live={state === 'uploading' ? 'off' : 'polite'}
        >
          {formatStatus(state, detail)}
        </Text>
      </View>
    </>
  );
  const summaryStyle = [
    styles.summary,
    (action || onRemove) && styles.besideButton,
  ];
  return (
    <View
      role="group"
      aria-label={`Attachment ${fileName}`}
      style={styles.chip}
    >
      {onOpen ? (
        <Touchable onPress={onOpen} style={summaryStyle}>
          {summary}
        </Touchable>
      ) : (
        <View style={summaryStyle}>{summary}</View>
      )}
      {action && <Button compact variant="link" {...action} />}
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={18}
          label={`Remove ${fileName}`}
          onPress={onRemove}
        />
      )}
      {progress !== undefined && (
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  summary: {
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  besideButton: { paddingRight: space.xs },
  labels: { flexShrink: 1 },
  progress: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.link,
  },
}));
