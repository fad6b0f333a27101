import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '../../components/keyboard';
import { useTheme } from '../../theme';
import { TableHeader } from '../table/TableHeader';
import { rowHeight, TableRow } from '../table/TableRow';
import type { TableShape } from '../table/useTable';

interface VirtualTableProps {
  id: string;
  title: string;
  shape: TableShape;
  rows: number[];
}

/** Any number of rows under a fixed header. Only those near the view are drawn. */
export function VirtualTable({
  id,
  title,
  shape,
  rows,
}: VirtualTableProps): ReactElement {
  const length = rowHeight(useTheme().fontScale);
  const list = useRef<FlatList<number>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const table = (
    <View
      role="table"
      aria-label={title}
      aria-rowcount={rows.length + 1}
      style={styles.table}
    >
      <TableHeader id={id} shape={shape} />
      <FlatList
        ref={list}
        role="rowgroup"
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <TableRow shape={shape} row={item} />}
        getItemLayout={
          shape.uniform
            ? (_, index) => ({ index, length, offset: index * length })
            : undefined
        }
        initialNumToRender={20}
        windowSize={2}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      />
    </View>
  );
  // A list, where a ScrollView would do, so that on the web the rows don't take
  // themselves for a part of the conversation's list and follow its scrolling.
  return (
    <FlatList
      horizontal
      data={[]}
      renderItem={null}
      ListHeaderComponent={table}
      ListHeaderComponentStyle={styles.fill}
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  fill: { flexGrow: 1 },
});
