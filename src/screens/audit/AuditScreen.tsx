import type { AuditFilter } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import {
  Banner,
  EmptyState,
  IconButton,
  Screen,
  Spinner,
} from '../../components';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { makeStyles } from '../../theme';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditFilters } from './AuditFilters';
import { ChainVerification } from './ChainVerification';
import { useAuditEntries, type AuditEntries } from './useAuditEntries';

export function AuditScreen(): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose');
  const [filter, setFilter] = useState<AuditFilter>({});
  const auditEntries = useAuditEntries(filter);
  return (
    <Screen
      title="Audit log"
      actions={
        <IconButton
          variant="floating"
          icon="refresh"
          label="Refresh"
          onPress={() => setFilter({ ...filter })}
        />
      }
    >
      <FlatList
        data={auditEntries.entries}
        keyExtractor={({ seq }) => String(seq)}
        renderItem={({ item }) => <AuditEntryRow entry={item} />}
        ItemSeparatorComponent={Separator}
        onEndReached={auditEntries.loadNextPage}
        contentContainerStyle={[columnStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChainVerification />
            <AuditFilters filter={filter} onChange={setFilter} />
          </View>
        }
        ListFooterComponent={<ListFooter {...auditEntries} />}
      />
    </Screen>
  );
}

function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

function ListFooter({
  entries,
  hasNextPage,
  error,
  retry,
}: AuditEntries): ReactElement | null {
  const styles = useStyles();
  if (error !== undefined) {
    return (
      <Banner
        tone="danger"
        message={error}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (!entries || hasNextPage) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading entries"
        style={styles.loading}
      >
        <Spinner />
      </View>
    );
  }
  return entries.length === 0 ? (
    <EmptyState
      icon="funnel-outline"
      title="No entries match"
      message="Change or clear a filter to see more."
    />
  ) : null;
}

const useStyles = makeStyles(({ colors, space }) => ({
  list: { paddingBottom: space.xl },
  header: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  separator: {
    height: 1,
    marginHorizontal: space.card,
    backgroundColor: colors.line,
  },
  loading: { alignItems: 'center', padding: space.xl },
}));
