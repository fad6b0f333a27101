import { DOMParser } from 'linkedom';
import { Problem } from '../../problem';

// The server is compiled without the browser's types, so the few that are used stand here.
export interface DomNode {
  nodeType: number;
  textContent: string;
}

export interface DomElement extends DomNode {
  localName: string;
  childNodes: DomNode[];
  children: DomElement[];
  parentElement: DomElement | null;
  getAttribute(name: string): string | null;
  closest(selector: string): DomElement | null;
  querySelector(selector: string): DomElement | null;
  querySelectorAll(selector: string): DomElement[];
  append(...nodes: DomNode[]): void;
  remove(): void;
}

export interface DomDocument extends DomElement {
  head: DomElement;
  body: DomElement;
}

/** Browsers stop nesting here too. */
const MAX_DEPTH = 512;
const FRAME_TAGS = /<(?:!doctype|\/?(?:html|head|body))(?:\s[^<>]*)?>/gi;

export function isElement(node: DomNode): node is DomElement {
  return node.nodeType === 1;
}

export function isText(node: DomNode): boolean {
  return node.nodeType === 3;
}

/** Pages may omit or misplace html, head and body, which linkedom doesn't mend. */
export function parseDocument(html: string): DomDocument {
  const document = new DOMParser().parseFromString(
    `<html><head></head><body>${html.replace(FRAME_TAGS, '')}</body></html>`,
    'text/html',
  ) as unknown as DomDocument;
  refuseDeepNesting(document);
  document.head.append(...document.querySelectorAll('title'));
  return document;
}

function refuseDeepNesting(document: DomDocument): void {
  let level = document.children;
  for (let depth = 0; level.length > 0; depth++) {
    if (depth === MAX_DEPTH) {
      throw new Problem('too_deep', 'The page is nested too deeply to read.');
    }
    level = level.flatMap(element => element.children);
  }
}

export function textLength(node: DomNode): number {
  return node.textContent.replace(/\s+/g, '').length;
}
