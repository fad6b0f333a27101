import {
  parseOffice,
  type OfficeContentNode,
  type SupportedFileType,
} from 'officeparser';
import type { SourcePart } from '../../evidence/source';
import type { ParsedContent } from '../fileContent';
import type { ParserInput } from '../parser';
import { runParser } from '../problems';
import { normalizeLines, oneLine, raised, tidyTitle } from '../reading';
import { expandWordTabs } from './expandWordTabs';
import { MAX_PACKAGE_BYTES, validatePackage } from './validatePackage';

/** Reads docx, pptx, odt, odp and epub. Each slide is a page. */
export async function readOfficeDocument({
  format,
  bytes,
}: ParserInput): Promise<ParsedContent> {
  await validatePackage(bytes, 'document');
  const { content, auxiliary, metadata } = await runParser('document', () =>
    parseOffice(format === 'docx' ? expandWordTabs(bytes) : bytes, {
      fileType: format as SupportedFileType,
      ignoreSlideMasters: true,
      includeBreakNodes: true,
      decompressionLimits: { maxUncompressedBytes: MAX_PACKAGE_BYTES },
    }),
  );
  const slides = content.filter(node => node.type === 'slide');
  const parts: SourcePart[] =
    slides.length > 0
      ? slides.map((slide, index) => ({
          page: slide.metadata?.slideNumber ?? index + 1,
          text: formatBlocks([slide]),
        }))
      : [
          {
            text: formatBlocks([
              ...(auxiliary?.headers ?? []),
              ...content,
              ...(auxiliary?.footers ?? []),
            ]),
          },
        ];
  return { title: tidyTitle(metadata.title ?? ''), parts, tables: [] };
}

/** One line for each paragraph or table row. Footnotes and comments follow the block that refers to them. */
function formatBlocks(nodes: OfficeContentNode[]): string {
  const blocks = nodes.flatMap(node => [node, ...collectAnnotations(node)]);
  return normalizeLines(blocks.map(formatNode).join('\n'));
}

function collectAnnotations({
  notes = [],
  comments = [],
  children = [],
}: OfficeContentNode): OfficeContentNode[] {
  return [...children.flatMap(collectAnnotations), ...notes, ...comments];
}

function formatNode({
  type,
  text = '',
  children = [],
  formatting,
}: OfficeContentNode): string {
  if (type === 'text') {
    return formatting?.superscript ? raised(text) : text.replaceAll('\n', ' ');
  }
  if (type === 'row') {
    const cells = children.map(cell => oneLine(formatNode(cell)));
    return cells.some(Boolean) ? `\n${cells.join(' | ')}\n` : '';
  }
  return `\n${children.length > 0 ? children.map(formatNode).join('') : text}\n`;
}
