import type { TablePayload } from '@binnacle/protocol';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Button, SearchField, showToast, Text } from '../../components';
import { formatCount, formatNumber } from '../../format';
import { usePlatform } from '../../platform/platform';
import { makeStyles } from '../../theme';
import { createCsvFile } from '../table/csv';
import { createRowFilter } from '../table/filtering';
import { useTable } from '../table/useTable';
import { VirtualTable } from './VirtualTable';

interface FullTableProps {
  id: string;
  table: TablePayload;
  foot: ReactNode;
}

export function FullTable({ id, table, foot }: FullTableProps): ReactElement {
  const styles = useStyles();
  const { sharing } = usePlatform();
  const { shape, rows } = useTable(id, table);
  const [filterText, setFilterText] = useState('');
  const query = useDeferredValue(filterText);
  const filterRows = useMemo(() => createRowFilter(shape.columns), [shape]);
  const matchingRows = useMemo(
    () => filterRows(rows, query),
    [filterRows, rows, query],
  );
  const total = formatCount(rows.length, 'row');

  function exportRows(): void {
    sharing
      .saveFile(createCsvFile(table, matchingRows.toArray()))
      .catch(() => showToast('The file couldn’t be saved.', 'danger'));
  }

  return (
    <View style={styles.page}>
      <View style={styles.tools}>
        <SearchField
          label="Filter rows"
          value={filterText}
          onChange={setFilterText}
          style={styles.filter}
        />
        <Button
          compact
          variant="secondary"
          icon="download-outline"
          label="Export CSV"
          onPress={exportRows}
        />
      </View>
      <Text
        aria-live="polite"
        variant="small"
        color="quiet"
        style={styles.count}
      >
        {query.trim()
          ? `${formatNumber(matchingRows.length)} of ${total}`
          : total}
        {matchingRows.length === 0 && rows.length > 0 && '. Try fewer words.'}
      </Text>
      <VirtualTable
        id={id}
        title={table.title}
        shape={shape}
        rows={matchingRows}
      />
      {foot}
    </View>
  );
}

const useStyles = makeStyles(({ fontScale, space }) => ({
  page: { flex: 1, padding: space.screen, paddingTop: 0 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale },
  count: { marginVertical: space.sm },
}));
