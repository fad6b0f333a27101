import type { Notice } from '@binnacle/protocol';
import type { Settings } from '../server/src/settings';
import { journalAndMemoryQuestions } from './model/memory/questions';
import { workspaceQuestions } from './model/planning/deviceFiles';
import { sampleWebQuestions } from './sampleWeb/questions';
import type { StandIns } from './standIns';
import { weatherQuestions } from './weather/questions';

interface StandIn extends Partial<Pick<Notice, 'questions' | 'links'>> {
  inUse: boolean;
  name: string;
  replacedBy: string[];
}

const list = new Intl.ListFormat('en-GB');

/** Tells the app's users what is standing in, if anything is. */
export function standInNotice(
  settings: Settings,
  { env, url, webUrl, mailUrl }: StandIns,
): Notice | undefined {
  const standIns: StandIn[] = [
    {
      inUse: settings.MODEL_URL === env.MODEL_URL,
      name: 'a rule-based model',
      replacedBy: ['MODEL_URL', 'MODEL_NAME'],
      links: [{ label: 'Get sample files', url: `${url}/samples` }],
    },
    {
      inUse: settings.SEARCH_URL === env.SEARCH_URL,
      name: 'a small sample web',
      replacedBy: ['SEARCH_URL'],
      questions: sampleWebQuestions(webUrl),
      links: [{ label: 'Browse the sample web', url: webUrl }],
    },
    {
      inUse: settings.WEATHER_URL === env.WEATHER_URL,
      name: 'invented weather',
      replacedBy: ['WEATHER_URL', 'GEOCODER_URL'],
      questions: weatherQuestions,
    },
    {
      inUse: !settings.SMTP_URL && !settings.OIDC_ISSUER,
      name: 'a local mailbox',
      replacedBy: ['SMTP_URL'],
      links: [{ label: 'Open the mailbox', url: mailUrl }],
    },
  ];
  const activeStandIns = standIns.filter(({ inUse }) => inUse);
  if (activeStandIns.length === 0) {
    return undefined;
  }
  const names = list.format(activeStandIns.map(({ name }) => name));
  const requiredSettings = list.format(
    activeStandIns.flatMap(({ replacedBy }) => replacedBy),
  );
  return {
    title: 'Running with stand-ins',
    text: `This server uses ${names}. For the real thing, set ${requiredSettings} in .env.`,
    questions: [
      ...activeStandIns.flatMap(({ questions = [] }) => questions),
      ...journalAndMemoryQuestions,
      ...workspaceQuestions,
    ],
    links: activeStandIns.flatMap(({ links = [] }) => links),
  };
}
