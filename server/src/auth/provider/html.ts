import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | number | undefined;

function markupOf(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(markupOf).join('');
  }
  return typeof part === 'object'
    ? part.markup
    : escapeHtml(String(part ?? ''));
}

/** A template in which every value stays text, unless it is itself a template. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: strings }, ...parts.map(markupOf)) };
}
