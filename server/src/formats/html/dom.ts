import { DOMParser } from 'linkedom';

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
  document.head.append(...document.querySelectorAll('title'));
  return document;
}

export function textLength(node: DomNode): number {
  return node.textContent.replace(/\s+/g, '').length;
}
