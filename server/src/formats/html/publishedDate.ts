import { calendarDate } from '../reading';
import type { DomDocument, DomElement } from './dom';

const DATE_NAMES =
  /publish(?!er)|pub_?-?date|^(dc\.|dcterms\.|sailthru\.)?(date|issued|created|date\.issued)$/i;

/** When the page says that it was published, from its most reliable statement. */
export function publishedDate(document: DomDocument): string | undefined {
  for (const statement of statements(document)) {
    const date = calendarDate(statement);
    if (date) {
      return date;
    }
  }
  return undefined;
}

function* statements(
  document: DomDocument,
): Generator<string | null | undefined> {
  for (const meta of document.querySelectorAll('meta')) {
    const name = meta.getAttribute('property') ?? meta.getAttribute('name');
    if (DATE_NAMES.test(name ?? '')) {
      yield valueOf(meta);
    }
  }
  for (const data of document.querySelectorAll(
    '[type="application/ld+json"]',
  )) {
    yield /"datePublished"\s*:\s*"([^"]+)"/.exec(data.textContent)?.[1];
  }
  yield valueOf(document.querySelector('[itemprop~="datePublished"]'));
  yield document
    .querySelector('link[rel="canonical"]')
    ?.getAttribute('href')
    ?.match(/\/(\d{4}\/\d\d\/\d\d)\//)?.[1];
  yield valueOf(
    document.querySelector(
      'time[pubdate], time.published, article header time',
    ),
  );
}

function valueOf(element: DomElement | null): string | undefined {
  return (
    element?.getAttribute('content') ??
    element?.getAttribute('datetime') ??
    element?.textContent
  );
}
