/** A plain string is a paragraph. A table's first row is its header. */
export type Block =
  string | { heading: string } | { list: string[] } | { table: string[][] };

export interface SamplePage {
  /** A path that ends in .pdf is served as a PDF. */
  path: string;
  publisher: string;
  title: string;
  daysOld: number;
  /** The opening paragraph, and the search snippet. */
  lead: string;
  body: Block[];
}

export interface Topic {
  name: string;
  /** A search is about this topic when it has all the words of one of these. */
  phrases: string[];
  colour: string;
  /** The newest first. */
  pages: SamplePage[];
}

export function linesOf(block: Block): string[] {
  if (typeof block === 'string') {
    return [block];
  }
  if ('table' in block) {
    return block.table.map(row => row.join(' | '));
  }
  return 'list' in block ? block.list : [block.heading];
}
