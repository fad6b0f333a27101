import { oneLine, raised } from '../reading';
import { isElement, isText, type DomElement, type DomNode } from './dom';

const BLOCK =
  /^(address|article|blockquote|br|caption|d[dlt]|details|div|fig(ure|caption)|h[1-6r]|header|li|main|[ou]l|p|pre|section|summary|table|t[dhr])$/i;

/** One line for each paragraph, heading, list item and table row. */
export function textLines(element: DomElement): string[] {
  return textOf(element).split('\n').map(oneLine).filter(Boolean);
}

function textOf(node: DomNode): string {
  if (!isElement(node)) {
    return isText(node) ? node.textContent.replaceAll('\n', ' ') : '';
  }
  const text = contentOf(node);
  return BLOCK.test(node.localName) ? `\n${text}\n` : text;
}

function contentOf(element: DomElement): string {
  if (element.localName === 'pre' && !element.querySelector('br, div')) {
    return element.textContent;
  }
  if (isDataRow(element)) {
    const cells = element.children.map(cell => oneLine(textOf(cell)));
    return cells.some(Boolean) ? cells.join(' | ') : '';
  }
  const text = element.childNodes.map(textOf).join('');
  return element.localName === 'sup' ? raised(text) : text;
}

/** Older pages use tables for layout, with whole articles in a cell. */
function isDataRow(element: DomElement): boolean {
  return (
    element.localName === 'tr' &&
    !element.querySelector('table, h1, h2, p ~ p, br + br')
  );
}
