import {
  auditVerificationSchema,
  type AuditVerification,
} from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, Text } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';

export function ChainVerification(): ReactElement {
  const styles = useStyles();
  const { http, advanceAuditCheckpoint } = useServices();
  const { busy, error, run } = useAttempt();
  const [result, setResult] = useState<AuditVerification>();

  async function verifyChain(): Promise<void> {
    setResult(undefined);
    const serverResult = await http.post(
      '/audit/verify',
      {},
      auditVerificationSchema,
    );
    const brokenAt = serverResult.brokenAt ?? (await advanceAuditCheckpoint());
    setResult({ intact: brokenAt === undefined, brokenAt });
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="secondary">
        Each entry is sealed to the one before it, so none can be changed or
        removed without it showing.
      </Text>
      <Button
        icon="shield-checkmark-outline"
        label="Verify chain"
        busy={busy}
        onPress={() => run(verifyChain)}
      />
      {error !== undefined && <Banner tone="danger" message={error} />}
      {result?.intact === true && (
        <Banner
          icon="checkmark-circle-outline"
          title="Intact"
          message="Every entry checks out, and the log continues from where this device last saw it."
        />
      )}
      {result?.intact === false && (
        <Banner
          tone="danger"
          title={`Broken at entry ${result.brokenAt}`}
          message="The log was changed or cut short on your server, or restored from an older backup."
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ card: { gap: space.md } }));
