import type { ToolRule } from './toolRule';

const LINK = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)]/g;

export const summarisePageRule: ToolRule = {
  tool: 'summarise.page',
  plan: clause => (clause.match(LINK) ?? []).map(url => ({ args: { url } })),
};
