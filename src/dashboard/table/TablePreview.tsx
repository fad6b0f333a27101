import type { TablePayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { formatCount } from '../../format';
import { Note } from '../tile/Note';
import { TextButton } from '../tile/TextButton';
import { HorizontalScroller } from './HorizontalScroller';
import { TableHeader } from './TableHeader';
import { RowOrderContext, TableRow } from './TableRow';
import { useTable } from './useTable';

/** Enough for a week. */
const MAX_ROWS_IN_TILE = 7;

interface TablePreviewProps {
  id: string;
  table: TablePayload;
  onExpand?: () => void;
}

/** A table's first rows. Sorting orders all of its rows, not only these. */
export function TablePreview({
  id,
  table,
  onExpand,
}: TablePreviewProps): ReactElement {
  const { shape, rows } = useTable(id, table);
  const visibleRowCount = Math.min(rows.length, MAX_ROWS_IN_TILE);
  return (
    <>
      <HorizontalScroller role="table" aria-label={table.title}>
        <TableHeader id={id} shape={shape} />
        <RowOrderContext value={rows}>
          {Array.from({ length: visibleRowCount }, (_, position) => (
            <TableRow key={position} shape={shape} position={position} />
          ))}
        </RowOrderContext>
      </HorizontalScroller>
      {rows.length === 0 && <Note>No rows</Note>}
      {rows.length > MAX_ROWS_IN_TILE && (
        <TextButton
          label={`Show all ${formatCount(rows.length, 'row')}`}
          onPress={onExpand}
        />
      )}
    </>
  );
}
