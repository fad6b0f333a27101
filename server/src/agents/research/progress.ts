import type { Detail } from '@binnacle/protocol';
import type { Progress } from '../tool';
import type { Found } from './findResults';
import type { SearchScope } from './searchClient';
import { listSources, type Visit } from './visits';

export function buildReadingProgress(
  queries: string[],
  { scope, failures, silentEngines }: Found,
  visits: Visit[],
): Progress {
  const details = [
    ...describeQueries(queries),
    { label: 'Searched', value: describeScope(scope) },
    ...failures.map(({ query, problem }) => ({
      label: 'Not searched',
      value: `${query}: ${problem.message}`,
    })),
    { label: 'No answer from', value: silentEngines.join(', ') },
    ...visits.map(visitDetail),
  ];
  return {
    summary: summaryOf(visits),
    details: details.filter(({ value }) => value !== ''),
  };
}

export function describeQueries(queries: string[]): Detail[] {
  return queries.map(value => ({ label: 'Query', value }));
}

function describeScope({ categories, timeRange }: SearchScope): string {
  if (timeRange) {
    return `News from the past ${timeRange}`;
  }
  return categories === 'general'
    ? 'The whole web'
    : 'The whole web, as there was no recent news';
}

function visitDetail({ result, page, failure }: Visit): Detail {
  const name = `${result.title} (${result.source})`;
  if (page) {
    return { label: page.truncated ? 'Read in part' : 'Read', value: name };
  }
  if (!failure) {
    return { label: 'Reading', value: name };
  }
  return {
    label: result.snippet ? 'Snippet only' : 'Not read',
    value: `${name}. ${failure}`,
  };
}

function summaryOf(visits: Visit[]): string {
  const sources = listSources(visits);
  const unfinished = sources.filter(({ parts }) => parts.length === 0).length;
  const snippets = sources.filter(source => source.snippetOnly).length;
  const read = sources.length - unfinished - snippets;
  if (unfinished > 0) {
    return `${read} of ${count(sources.length, 'source')} read`;
  }
  if (read > 0) {
    return `${count(read, 'source')} read`;
  }
  return snippets > 0
    ? `${count(snippets, 'snippet')} only`
    : 'No sources found';
}

function count(number: number, noun: string): string {
  return `${number} ${noun}${number === 1 ? '' : 's'}`;
}
