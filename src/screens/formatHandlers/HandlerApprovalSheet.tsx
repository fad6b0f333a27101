import type { HandlerApproval } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, DecisionButtons, Sheet, Text } from '../../components';
import { CodeBlock } from '../../components/CodeBlock';
import { makeStyles } from '../../theme';
import { TableOverview } from '../attachments/TableOverview';

const PREVIEW_LINE_COUNT = 6;

interface HandlerApprovalSheetProps {
  approval: HandlerApproval;
  disabled: boolean;
  onAnswer(isApproved: boolean): void;
  onClose(): void;
}

export function HandlerApprovalSheet({
  approval: { formatName, fileName, code, preview },
  disabled,
  onAnswer,
  onClose,
}: HandlerApprovalSheetProps): ReactElement {
  const styles = useStyles();
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  return (
    <Sheet
      title="Approve this handler?"
      subtitle={`It will also read your later ${formatName} files`}
      icon="extension-puzzle-outline"
      onClose={onClose}
    >
      <Text heading={3} variant="cardTitle">
        What it found in {fileName}
      </Text>
      {preview.tables.map((table, index) => (
        <TableOverview key={index} {...table} />
      ))}
      <View style={styles.preview}>
        <Text
          variant="small"
          color="secondary"
          numberOfLines={PREVIEW_LINE_COUNT}
        >
          {preview.text}
        </Text>
      </View>
      <Button
        compact
        variant="link"
        icon="code-slash-outline"
        label={isCodeVisible ? 'Hide the code' : 'Read the code'}
        aria-expanded={isCodeVisible}
        onPress={() => setIsCodeVisible(!isCodeVisible)}
      />
      {isCodeVisible && <CodeBlock label="Handler code" text={code} />}
      <DecisionButtons
        confirmLabel="Approve"
        disabled={disabled}
        onAnswer={onAnswer}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  preview: {
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
}));
