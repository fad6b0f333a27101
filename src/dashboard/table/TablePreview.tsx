import type { TablePayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { formatCount } from '../../format';
import { Note } from '../tile/Note';
import { TextButton } from '../tile/TextButton';
import { HorizontalScroller } from './HorizontalScroller';
import { TableHeader } from './TableHeader';
import { TableRow } from './TableRow';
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
  return (
    <>
      <HorizontalScroller role="table" aria-label={table.title}>
        <TableHeader id={id} shape={shape} />
        {rows.slice(0, MAX_ROWS_IN_TILE).map((row, position) => (
          <TableRow key={position} shape={shape} row={row} />
        ))}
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
