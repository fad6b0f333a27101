import { day, daysAgo } from './calendar';
import type { Block, SamplePage } from './page';
import { TOPICS } from './topics';

const STYLE = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
body { margin: 0; background: light-dark(#fffefb, #161616); color: light-dark(#1f2328, #e8e6e3) }
body > * { padding: 0.75rem max(1.25rem, 50% - 20rem) }
aside { background: light-dark(#fef3c7, #3b2f0b); font-size: 0.875rem }
nav { background: var(--colour); color: #fff; font: bold 1.375rem/2 Georgia, serif }
article { font: 1.125rem/1.65 Georgia, serif }
h1, h2 { font-family: system-ui, sans-serif; line-height: 1.2; margin: 1.4em 0 0.5em }
h1 { font-size: 2rem; margin-top: 0.25em }
h2 { font-size: 1.25rem }
time { display: block; margin-top: 1.25rem; opacity: 0.75 }
table { width: 100%; border-collapse: collapse; font: 1rem system-ui, sans-serif }
th, td { padding: 0.6rem 0.5rem 0.6rem 0; border-bottom: 1px solid #8885; text-align: left }
footer { border-top: 1px solid #8885; padding-bottom: 3rem }
li { margin: 0.5rem 0 }
a { color: inherit }`;

export function renderHtml(page: SamplePage, webUrl: string): string {
  const topic = TOPICS.find(({ pages }) => pages.includes(page));
  const furtherReading = (topic ? [topic] : TOPICS).map(({ name, pages }) => {
    const links = pages
      .filter(other => other !== page)
      .map(({ path, title }) => `<a href="${webUrl}/${path}">${title}</a>`);
    return `<h2>More on ${name}</h2><ul>${wrapEach('li', links)}</ul>`;
  });
  return `<!doctype html>
<html lang="en-GB" style="--colour: ${topic?.colour ?? '#0f172a'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${page.title}">
<meta property="article:published_time" content="${daysAgo(page.daysOld).toISOString()}">
<title>${page.title}</title>
<style>${STYLE}</style>
</head>
<body>
<aside>A page of Binnacle’s <a href="${webUrl}/about">sample web</a>. Its publisher, events and figures are invented.</aside>
<nav>${page.publisher}</nav>
<main>
<time class="dateline">${day(-page.daysOld)}</time>
<article>
<h1>${page.title}</h1>
${[page.lead, ...page.body].map(renderBlock).join('\n')}
</article>
</main>
<footer>${furtherReading.join('\n')}</footer>
</body>
</html>`;
}

function renderBlock(block: Block): string {
  if (typeof block === 'string') {
    return `<p>${block}</p>`;
  }
  if ('table' in block) {
    const rows = block.table.map((cells, index) =>
      wrapEach(index === 0 ? 'th' : 'td', cells),
    );
    return `<table>${wrapEach('tr', rows)}</table>`;
  }
  return 'list' in block
    ? `<ul>${wrapEach('li', block.list)}</ul>`
    : `<h2>${block.heading}</h2>`;
}

function wrapEach(tag: string, contents: string[]): string {
  return contents.map(content => `<${tag}>${content}</${tag}>`).join('');
}
