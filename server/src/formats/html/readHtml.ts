import { Readability } from '@mozilla/readability';
import { tidyTitle, type Reading } from '../reading';
import { decode, type Encoded } from './decode';
import { parseDocument, type DomElement } from './dom';
import { removeFurniture, removeTeasers } from './furniture';
import { publishedDate } from './publishedDate';
import { textLines } from './textLines';

/** A page's own article, without its menus, captions, adverts and comments. */
export function readHtml(encoded: Encoded): Reading {
  const document = parseDocument(decode(encoded));
  const publishedAt = publishedDate(document);
  removeFurniture(document);
  const article = new Readability<DomElement>(document, {
    serializer: element => element,
  }).parse();
  if (!article?.content) {
    return { parts: [] };
  }
  removeTeasers(article.content);
  return {
    title: tidyTitle(article.title ?? ''),
    publishedAt,
    parts: [{ text: textLines(article.content).join('\n') }],
  };
}
