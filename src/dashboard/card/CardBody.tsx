import type { CardPayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { makeStyles } from '../../theme';
import { useDashboard } from '../dashboardContext';
import { Markdown } from './Markdown';

export function CardBody({ card }: { card: CardPayload }): ReactElement {
  const styles = useStyles();
  const { onAction } = useDashboard();
  const { body, tone, action } = card;
  const look =
    tone === 'lead' || tone === 'unchecked'
      ? ({ variant: 'body', color: 'text' } as const)
      : ({ variant: 'callout', color: 'secondary' } as const);
  return (
    <>
      <Markdown source={body} look={look} />

      {action && (
        <Button
          compact
          label={action.label}
          onPress={() => onAction(action)}
          style={styles.action}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.md },
}));
