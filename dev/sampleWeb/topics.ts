import type { SamplePage, Topic } from './page';
import { coffee } from './topics/coffee';
import { eBikes } from './topics/eBikes';
import { electricCars } from './topics/electricCars';
import { fourDayWeek } from './topics/fourDayWeek';
import { heatPumps } from './topics/heatPumps';
import { lighthouse } from './topics/lighthouse';
import { nightTrains } from './topics/nightTrains';
import { sourdough } from './topics/sourdough';

export const TOPICS: Topic[] = [
  heatPumps,
  electricCars,
  nightTrains,
  fourDayWeek,
  eBikes,
  coffee,
  sourdough,
  lighthouse,
];

const topicList = new Intl.ListFormat('en-GB').format(
  TOPICS.map(topic => topic.name),
);

/** What a search on any other subject finds. */
export const ABOUT_PAGE: SamplePage = {
  path: 'about',
  publisher: 'The sample web',
  title: 'This search needs the real web',
  daysOld: 0,
  lead: 'Binnacle is searching a small sample web of invented pages, which has nothing on this subject.',
  body: [
    `The sample web covers ${topicList}.`,
    'To search the real web, set SEARCH_URL in .env to the address of a SearXNG server, and set MODEL_URL and MODEL_NAME to use a real language model.',
  ],
};
