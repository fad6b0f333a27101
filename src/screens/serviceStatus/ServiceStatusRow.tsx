import type { ServiceName } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Icon, Spinner, Text, type IconName } from '../../components';
import { makeStyles, type ColorName } from '../../theme';
import { useServiceStatus, type ServiceStatusResult } from './useServiceStatus';

const SERVICE_LABELS: Record<ServiceName, { title: string; purpose: string }> =
  {
    model: {
      title: 'Language model',
      purpose: 'Plans the work and writes every answer.',
    },
    search: {
      title: 'Web search',
      purpose: 'Finds the pages that research reads.',
    },
    weather: { title: 'Weather', purpose: 'Finds places and their forecasts.' },
  };

const STATE_BADGES: Record<
  ServiceStatusResult['state'],
  { label: string; color: ColorName; icon?: IconName }
> = {
  loading: { label: 'Checking…', color: 'quiet' },
  available: { label: 'Answering', color: 'success', icon: 'checkmark-circle' },
  unavailable: { label: 'Not working', color: 'danger', icon: 'alert-circle' },
  not_configured: {
    label: 'Not set up',
    color: 'quiet',
    icon: 'remove-circle-outline',
  },
  request_failed: {
    label: 'Not checked',
    color: 'quiet',
    icon: 'help-circle-outline',
  },
};

const ICON_SIZE = 16;

export function ServiceStatusRow({
  service,
}: {
  service: ServiceName;
}): ReactElement {
  const styles = useStyles();
  const result = useServiceStatus(service);
  const { title, purpose } = SERVICE_LABELS[service];
  const { label, color, icon } = STATE_BADGES[result.state];
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View>
        <View style={styles.header}>
          <Text heading={2} weight="semibold">
            {title}
          </Text>
          <View aria-live="polite" style={styles.badge}>
            {icon ? (
              <Icon name={icon} color={color} size={ICON_SIZE} />
            ) : (
              <Spinner size={ICON_SIZE} />
            )}
            <Text variant="small" weight="medium" color={color}>
              {label}
              {result.state === 'available' && ` in ${result.latencyMs} ms`}
            </Text>
          </View>
        </View>
        <Text variant="small" color="quiet">
          {purpose}
        </Text>
      </View>
      {'message' in result && (
        <Banner
          tone={result.state === 'unavailable' ? 'danger' : 'info'}
          message={result.message}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { gap: space.md, padding: space.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
