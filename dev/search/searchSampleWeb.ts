import MiniSearch from 'minisearch';
import { termsOf } from '../../server/src/evidence/text/terms';
import { linesOf, type SamplePage, type Topic } from '../sampleWeb/page';
import { ABOUT_PAGE, TOPICS } from '../sampleWeb/topics';

const NEWS_TERMS = terms(
  'news headlines latest recent today week top stories world current events happening new',
);

const index = new MiniSearch({ fields: ['title', 'text'], tokenize: terms });
index.addAll(
  TOPICS.flatMap(topic => topic.pages).map(({ path, title, lead, body }) => ({
    id: path,
    title,
    text: [lead, ...body].flatMap(linesOf).join('\n'),
  })),
);

/** The pages of the topics that a query names, ranked by its words. */
export function searchSampleWeb(query: string): SamplePage[] {
  const asked = terms(query);
  const pages = TOPICS.filter(topic => isAbout(topic, asked)).flatMap(
    topic => topic.pages,
  );
  if (pages.length > 0) {
    const hits = index.search(query, { boost: { title: 2 } });
    const scores = new Map(hits.map(hit => [hit.id, hit.score]));
    return pages.sort(
      (a, b) => (scores.get(b.path) ?? 0) - (scores.get(a.path) ?? 0),
    );
  }
  return asked.length > 0 && asked.every(term => NEWS_TERMS.includes(term))
    ? TOPICS.flatMap(topic => topic.pages.slice(0, 1)).sort(
        (a, b) => a.daysOld - b.daysOld,
      )
    : [ABOUT_PAGE];
}

function isAbout({ phrases }: Topic, asked: string[]): boolean {
  return phrases.some(phrase =>
    terms(phrase).every(term => asked.includes(term)),
  );
}

function terms(text: string): string[] {
  return termsOf(text, 'en');
}
