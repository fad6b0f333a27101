import { sum } from 'simple-statistics';
import { afterAll, expect, test } from 'vitest';
import { signIn } from '../apiClient';
import { article, json, openLocalSite, type Route } from '../localSite';
import { startSharedServer } from './sharedServer';

const MAX_PROMPT_TOKENS = 3900;
const CHARACTERS_PER_TOKEN = 4;

const routes: Record<string, Route> = {};

const site = await openLocalSite(routes);
routes['/search'] = json({ results: [{ url: `${site.url}/page` }] });
afterAll(site.close);
const server = await startSharedServer({
  env: { SEARCH_URL: site.url, FETCH_ALLOW: site.host },
});

test.each([
  [
    'short words',
    'The ferry to the old town left at ten and was back by noon on day',
  ],
  [
    'long words',
    'International transportation representatives presented interesting recommendations concerning environmental protection, construction contracts and the continuing administration of the ferry in section',
  ],
])(
  'a one-topic question over a long page of %s takes 2 calls and at most 3,900 prompt tokens',
  async (_, sentenceStart) => {
    const paragraphs = Array.from(
      { length: 300 },
      (__, index) => `${sentenceStart} ${index}.`,
    );
    routes['/page'] = article('Ferry report', ...paragraphs);
    server.model.requests.length = 0;
    const user = await signIn(server);
    await user.allow('research.web');
    await user.answer('What changed for the ferry?');

    const promptLengths = server.model.requests.map(
      ({ instructions, input, body }) =>
        (instructions + input + JSON.stringify(body.response_format)).length,
    );
    expect(promptLengths).toHaveLength(2);
    expect(sum(promptLengths) / CHARACTERS_PER_TOKEN).toBeLessThanOrEqual(
      MAX_PROMPT_TOKENS,
    );
  },
);
