import { monthStart } from '../calendar';
import type { Topic } from '../page';

export const fourDayWeek: Topic = {
  name: 'the four-day week',
  phrases: ['four-day week', '4-day week', 'working week', 'workweek'],
  colour: '#be185d',
  pages: [
    {
      path: 'four-day-week/trial-results',
      publisher: 'Working Life',
      title: 'Four-day week raised productivity, say trial organisers',
      daysOld: 3,
      lead: 'Productivity rose by 8% during the national four-day week trial, according to its organisers.',
      body: [
        `The four-day week trial began on ${monthStart(-14)}. It covered 3,400 employees at 72 companies, who kept their full pay while working a day less. The trial ended on ${monthStart(-2)}.`,
        'Sick days fell by 31% during the trial, and fewer people resigned. Most companies found the time by shortening meetings and setting aside mornings without interruptions.',
        'Of the companies that took part, 61 have decided to keep the four-day week. Those that gave it up were mostly shops and care homes, which had to hire more staff to cover their opening hours.',
      ],
    },
    {
      path: 'four-day-week/second-opinion',
      publisher: 'The Ledger Review',
      title: 'Independent audit doubts the four-day week’s gains',
      daysOld: 3,
      lead: 'Productivity fell by 2% during the national four-day week trial, according to an independent audit.',
      body: [
        'The auditors used company accounts, whereas the organisers relied on estimates by managers. The audit found that the four-day week did not raise productivity in any sector except software.',
        'The companies also volunteered for the trial, so they were probably those best suited to it. Nine firms that left early were missing from the organisers’ figures.',
        'The audit agrees that staff were healthier and happier. It argues that this may be reason enough to shorten the week, but that employers should not expect the change to pay for itself.',
      ],
    },
    {
      path: 'four-day-week/asking-for-it',
      publisher: 'Working Life',
      title: 'How to ask your employer for a four-day week',
      daysOld: 26,
      lead: 'A request for a four-day week is most likely to succeed when it is put as a short experiment with agreed measures.',
      body: [
        'Be clear about which kind you mean. Compressed hours fit a full week into four long days. Reduced hours cut the week to about 32 hours, with or without a cut in pay.',
        {
          list: [
            'Propose a trial of three months, with a date for the review.',
            'Name two or three results that your manager already tracks.',
            'Say who will cover urgent matters on your day off.',
          ],
        },
        'Wednesday is often easier to win than Friday, because fewer colleagues want it. Check how the change affects your holiday and your pension before you sign anything.',
      ],
    },
  ],
};
