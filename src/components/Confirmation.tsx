import type { ReactElement } from 'react';
import { useAttempt } from '../hooks/useAttempt';
import { makeStyles } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationProps {
  /** What will be lost. */
  message: string;
  label: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

/** The body of a sheet that asks before something is destroyed. */
export function Confirmation({
  message,
  label,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  const styles = useStyles();
  const { busy, error, run } = useAttempt();
  return (
    <>
      <Text variant="callout" color="secondary" style={styles.message}>
        {message}
      </Text>
      {error !== undefined && <Banner tone="danger" message={error} />}
      <Button
        variant="danger"
        label={label}
        busy={busy}
        onPress={() => run(onConfirm)}
      />
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  message: { marginBottom: space.sm },
}));
