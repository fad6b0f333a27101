import { memo, useEffect, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, VirtualizedList } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '../../components/keyboard';
import { useTheme } from '../../theme';
import { HorizontalScroller } from '../table/HorizontalScroller';
import type { SortedList } from '../table/lazySortedList';
import { TableHeader } from '../table/TableHeader';
import { getRowHeight, RowOrderContext, TableRow } from '../table/TableRow';
import type { TableShape } from '../table/useTable';

interface TableProps {
  id: string;
  title: string;
  shape: TableShape;
}

/** Any number of rows under a fixed header. Only those near the viewport are mounted. */
export function VirtualTable({
  rows,
  ...tableProps
}: TableProps & { rows: SortedList }): ReactElement {
  const listRef = useRef<VirtualizedList<number>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);
  return (
    <RowOrderContext value={rows}>
      <TableLayout {...tableProps} rowCount={rows.length} listRef={listRef} />
    </RowOrderContext>
  );
}

interface TableLayoutProps extends TableProps {
  rowCount: number;
  listRef: Ref<VirtualizedList<number>>;
}

/** Independent of the row order, so that sorting does not re-render the lists. */
const TableLayout = memo(function ScrollingTable({
  id,
  title,
  shape,
  rowCount,
  listRef,
}: TableLayoutProps): ReactElement {
  const rowHeight = getRowHeight(useTheme().fontScale);
  return (
    <HorizontalScroller
      role="table"
      aria-label={title}
      aria-rowcount={rowCount + 1}
      style={styles.table}
    >
      <TableHeader id={id} shape={shape} />
      <VirtualizedList<number>
        ref={listRef}
        role="rowgroup"
        tabIndex={0}
        data={rowCount}
        getItemCount={() => rowCount}
        getItem={(_, position) => position}
        keyExtractor={String}
        renderItem={({ item }) => <TableRow shape={shape} position={item} />}
        getItemLayout={
          shape.uniform
            ? (_, index) => ({
                index,
                length: rowHeight,
                offset: index * rowHeight,
              })
            : undefined
        }
        initialNumToRender={20}
        windowSize={2}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      />
    </HorizontalScroller>
  );
});

const styles = StyleSheet.create({
  table: { flex: 1 },
});
