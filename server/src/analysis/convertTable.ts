import type { DataTable } from '../agents/tool';
import type { Table } from '../formats/fileContent';
import { buildTables } from '../formats/table/buildTables';

/** Converts an earlier step's table to the typed form of an attached table. */
export async function convertTable({
  name,
  columns,
  rows,
}: DataTable): Promise<Table[]> {
  const { tables } = await buildTables(name, [columns, ...rows]);
  return tables;
}
