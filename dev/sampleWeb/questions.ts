import { lighthouseRescue } from './topics/lighthouseRescue';

/** Between them they show cards, a table, a timeline, a chart and a disagreement. */
export function sampleWebQuestions(webUrl: string): string[] {
  return [
    'What changed in heat pump grants?',
    'Compare the Wren, Heron and Pelican e-bikes',
    'What is the history of Skerry Point lighthouse?',
    'How have electric car sales grown over the years?',
    'Does a four-day week raise productivity?',
    'What’s in the news?',
    `Summarise ${webUrl}/${lighthouseRescue.path}`,
  ];
}
