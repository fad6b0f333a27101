import * as z from 'zod';
import { calendarDate, oneLine, tidyTitle } from '../../formats/reading';
import { siteOf, webAddress } from '../../pages/addressRules';

export interface SearchResult {
  url: string;
  title: string;
  /** The site's host. */
  source: string;
  publishedAt: string | null;
  snippet: string;
}

export interface SearchReply {
  /** The best first. */
  results: SearchResult[];
  /** Engines that didn't answer, each with SearXNG's reason. */
  silentEngines: string[];
}

const MAX_SNIPPET_LENGTH = 2000;
const MAX_URL_LENGTH = 2000;

const text = z.string().catch('');

/** Engines fill these lists as they please, so a malformed entry is only skipped. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item.nullable().catch(null))
    .transform(items => items.filter(each => each !== null));
}

const resultSchema = z.object({
  url: text,
  title: text,
  content: text,
  publishedDate: text,
});
type RawResult = z.infer<typeof resultSchema>;

// Wikipedia's answer arrives only as an infobox.
const infoboxSchema = z
  .object({
    infobox: text,
    id: text,
    content: text,
    urls: listOf(z.object({ url: text })).catch([]),
  })
  .transform(({ infobox, id, content, urls }) => ({
    url: webAddress(id) ? id : (urls[0]?.url ?? ''),
    title: infobox,
    content,
    publishedDate: '',
  }));

export const searchReplySchema: z.ZodType<SearchReply> = z
  .object({
    results: listOf(resultSchema),
    infoboxes: listOf(infoboxSchema).catch([]),
    unresponsive_engines: listOf(z.array(z.string())).catch([]),
  })
  .transform(reply => ({
    results: [...reply.infoboxes, ...reply.results].flatMap(toResult),
    silentEngines: reply.unresponsive_engines.map(([engine, reason]) =>
      tidyTitle(`${engine} (${reason})`),
    ),
  }));

function toResult(raw: RawResult): SearchResult[] {
  const url = webAddress(raw.url);
  if (!url || url.href.length > MAX_URL_LENGTH) {
    return [];
  }
  url.hash = '';
  return [
    {
      url: url.href,
      title: tidyTitle(raw.title) || siteOf(url),
      source: siteOf(url),
      publishedAt: calendarDate(raw.publishedDate) ?? null,
      snippet: oneLine(raw.content.slice(0, MAX_SNIPPET_LENGTH)),
    },
  ];
}
