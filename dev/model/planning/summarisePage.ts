import { ORDINALS } from '../words';
import type { ToolRule } from './toolRule';

const LINK = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)]/g;
const SOURCE_REFERENCE = new RegExp(
  `(?<=\\bsummari[sz]e the )(?:${ORDINALS.join('|')}) (?:source|link|article)`,
  'i',
);

export const summarisePageRule: ToolRule = {
  tool: 'summarise.page',

  plan(clause) {
    const reference = SOURCE_REFERENCE.exec(clause)?.[0].toLowerCase();
    return reference
      ? [{ args: { url: reference }, refersBack: true }]
      : (clause.match(LINK) ?? []).map(url => ({ args: { url } }));
  },

  derive(draft, findings) {
    const index = ORDINALS.findIndex(ordinal =>
      String(draft.url).startsWith(ordinal),
    );
    const url = findings.join(' ').match(LINK)?.[index];
    return url ? { ...draft, url } : draft;
  },
};
