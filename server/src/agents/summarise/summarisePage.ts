import * as z from 'zod';
import { summarise } from '../../evidence/summarise';
import { ANSWER_SLOT } from '../../evidence/view';
import type { PageReader } from '../../pages/pageReader';
import { Problem } from '../../problem';
import type { Tool } from '../tool';
import { givenAddress } from './givenAddress';

const REFUSAL =
  'Binnacle opens only addresses that you typed or that a search found. Paste the link to have it summarised.';

export function createSummarisePage(pages: PageReader): Tool<{ url: string }> {
  return {
    id: 'summarise.page',
    agent: 'summarise',
    name: 'Summarise a page',
    purpose: 'Opens a web page or PDF that you point to, and summarises it.',
    activity: 'Summarising',
    usage:
      'Summarises one web page or online PDF. url: the address exactly as the user or an earlier result gave it.',
    arguments: z.object({ url: z.string().trim() }),
    derivesArguments: true,
    slots: () => [ANSWER_SLOT],

    intent({ url }, task, inputs) {
      const address = givenAddress(url, task, inputs);
      return address
        ? { outgoing: [address] }
        : { outgoing: [url], refusal: REFUSAL };
    },

    async run({ url }, step) {
      const address = givenAddress(url, step.task, step.inputs);
      if (!address) {
        throw new Problem('address_not_given', REFUSAL);
      }
      const page = await pages.read(address, step.signal);
      return {
        ...(await summarise([page], step)),
        summary: page.source,
        details: [{ label: page.title, value: address }],
      };
    },
  };
}
