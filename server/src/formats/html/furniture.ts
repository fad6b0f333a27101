import { textLength, type DomDocument, type DomElement } from './dom';

const UNSEEN = [
  'script, style, noscript, template, svg, iframe, video, audio, rt',
  'button, select, textarea, dialog',
  '.sr-only, .visually-hidden, .screen-reader-text',
].join();
const AROUND_ARTICLE = 'nav, footer, aside, figcaption';
const FURNITURE_NAMES =
  /(^|[^a-z])(caption|credits?|newsletter|subscribe|signup|advert|advertisement|cookies?|consent|breadcrumbs?|editsection)($|[^a-z])/;

const LONGEST_NOTICE = 600;
const SHORTEST_HEADLINE = 24;

/** Removes what surrounds or interrupts an article, before the article is sought. */
export function removeFurniture({ body }: DomDocument): void {
  body.querySelectorAll(UNSEEN).forEach(element => element.remove());
  const pageLength = textLength(body);
  const furniture = [
    ...body.querySelectorAll(AROUND_ARTICLE),
    ...body.querySelectorAll('figure').filter(isPicture),
    ...body.querySelectorAll('sup').filter(isFootnoteMark),
    ...body.querySelectorAll('[class], [id]').filter(isNamedAsFurniture),
  ];
  // An unclosed tag or a loosely named wrapper can hold the article itself.
  furniture
    .filter(element => textLength(element) < pageLength / 4)
    .forEach(element => element.remove());
}

/** Removes the "read more" links that stand between an article's paragraphs. */
export function removeTeasers(article: DomElement): void {
  const teasers = article
    .querySelectorAll('p, li, h2, h3, h4')
    .filter(isTeaser);
  if (totalLength(teasers) < textLength(article) / 2) {
    teasers.forEach(teaser => teaser.remove());
  }
}

function isPicture(figure: DomElement): boolean {
  return !figure.querySelector('table, pre, blockquote');
}

function isFootnoteMark(superscript: DomElement): boolean {
  return superscript.querySelector('a[href*="#"]') !== null;
}

function isNamedAsFurniture(element: DomElement): boolean {
  const names = `${element.getAttribute('class')} ${element.getAttribute('id')}`;
  return (
    FURNITURE_NAMES.test(
      names.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase(),
    ) && textLength(element) < LONGEST_NOTICE
  );
}

/** A linked headline. A linked name or a linked sentence belongs to the article. */
function isTeaser(block: DomElement): boolean {
  const linked = totalLength(
    block.querySelectorAll('a[href]:not([href^="#"])'),
  );
  return (
    linked > Math.max(SHORTEST_HEADLINE, textLength(block) * 0.75) &&
    !block.textContent.trimEnd().endsWith('.') &&
    !block.closest('td')
  );
}

function totalLength(elements: DomElement[]): number {
  return elements.reduce((sum, element) => sum + textLength(element), 0);
}
