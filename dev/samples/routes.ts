import { readdir, readFile } from 'node:fs/promises';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { renderPdf } from '../sampleWeb/renderPdf';
import { MOORING_AGREEMENT } from './mooringAgreement';

const FILES_DIRECTORY = new URL('files/', import.meta.url);

const SAMPLE_QUESTIONS: Record<string, string> = {
  [MOORING_AGREEMENT.path]: 'How much is the deposit?',
  'committee-minutes.md': 'Summarise this',
  'harbour-walk.gpx': 'Where is the tea room?',
  'meter-readings.csv':
    'Forecast my electricity use, check this week’s weather in Leeds, and find out what changed in heat pump grants.',
  'shop-orders.csv': 'What is the total revenue by region?',
  'safety-briefing.srt': 'Where are the life jackets?',
};

function renderIndex(fileNames: string[]): string {
  const items = fileNames.map(name => {
    const question = SAMPLE_QUESTIONS[name] ?? 'What’s in this file?';
    return `<li><a download href="/samples/${encodeURIComponent(name)}">${escapeHtml(name)}</a>: “${question}”</li>`;
  });
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Sample files</title>
<main style="font: 16px/1.8 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem">
<h1>Sample files</h1>
<p>Download one, attach it in Binnacle, and ask the question beside it. Their content is invented. The .gpx and .srt files need a format handler, which Binnacle offers to build.</p>
<ul>${items.join('')}</ul>
</main>`;
}

/** Serves files to try as attachments, and an index page. */
export async function registerSampleFiles(api: FastifyInstance): Promise<void> {
  const fileNames = await readdir(FILES_DIRECTORY);
  api.get('/', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderIndex([MOORING_AGREEMENT.path, ...fileNames])),
  );
  api.get(`/${MOORING_AGREEMENT.path}`, () => renderPdf(MOORING_AGREEMENT));
  for (const name of fileNames) {
    api.get(`/${name}`, () => readFile(new URL(name, FILES_DIRECTORY)));
  }
}
