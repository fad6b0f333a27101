import { definePhrases } from '../model/phrases';

export const labelsIn = definePhrases({
  answer: 'What the sources say',
  more: 'Also reported',
  lead: 'In short',
  disagreement: 'Sources disagree',
  comparison: 'Comparison',
  name: 'Name',
  date: 'Date',
  figures: 'Key figures',
  dates: 'Key dates',
  overview: 'Overview',
  points: 'Key points',
  pointsPart: 'Key points, {part} of {parts}',
  page: 'Page {page}',
  pages: 'Pages {first} to {last}',
  stretch: 'From “{first}” to “{last}”',
  unansweredTitle: 'No answer in the sources',
  unanswered:
    'The sources that were read don’t answer this. Try asking in other words.',
  unfinished: 'This answer is incomplete',
  unread: 'Not read',
  afterPage: 'Everything after page {page}',
  afterText: 'Everything after “{last}”',
  progress: 'Part {part} of {parts}',
  tooLong: 'The text is too long to read in full.',
});

export type Labels = Awaited<ReturnType<typeof labelsIn>>;
