import { escapeMarkdown } from '@binnacle/protocol';
import { ANSWER_SLOT } from '../../evidence/view';
import { definePhrases } from '../../model/phrases';
import type { StepContext, StepResult, Tile } from '../tool';
import type { Visit } from './visits';

const notesIn = definePhrases({
  noSources: 'No sources found',
  noResults: 'A search for “{topic}” found nothing. Try other words.',
  unreadable: 'None of the pages found for “{topic}” could be read.',
  older: 'No recent news was found, so these sources may be older.',
});

export async function noSources(
  topic: string,
  visits: Visit[],
  { language, model }: StepContext,
): Promise<StepResult> {
  const say = await notesIn(language, model);
  const body = say(visits.length > 0 ? 'unreadable' : 'noResults', { topic });
  const payload = { title: say('noSources'), body: escapeMarkdown(body) };
  return { tiles: [{ ...ANSWER_SLOT, type: 'card', payload }], findings: [] };
}

/** Keeps an answer from a widened search from passing for the latest news. */
export async function withOlderNote(
  tiles: Tile[],
  { language, model }: StepContext,
): Promise<Tile[]> {
  const say = await notesIn(language, model);
  return tiles.map(tile => {
    if (tile.key !== ANSWER_SLOT.key || tile.type !== 'card') {
      return tile;
    }
    const caption = `${say('older')} ${tile.payload.caption ?? ''}`.trim();
    return { ...tile, payload: { ...tile.payload, caption } };
  });
}
