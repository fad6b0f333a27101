import {
  findingOf,
  settleLabel,
  removeRepeatedClaims,
  type Claim,
  type Grounds,
} from '../claims';
import { cardOf } from '../tiles/card';
import {
  buildDisagreementCard,
  haveConflictingFigures,
} from '../tiles/disagreement';
import { ANSWER_SLOT, type Piece } from '../view';
import type { Draft, DraftCard } from './draft';

/** A later card neither repeats an earlier one nor contradicts it; the disagreement card does that. */
function reconcileCards(cards: DraftCard[], language: string): DraftCard[] {
  const said: Claim[] = [];
  return cards.map(card => {
    const cited = said.flatMap(({ sentences }) => sentences);
    const fresh = card.claims.filter(
      ({ sentences }) =>
        !sentences.every(sentence => cited.includes(sentence)) &&
        !sentences.some(a => cited.some(b => haveConflictingFigures(a, b))),
    );
    const claims = removeRepeatedClaims(fresh, language, said);
    said.push(...claims);
    return { ...card, claims };
  });
}

/** Puts the drafts together. The first card of the first draft is the answer. */
export function composeDrafts(drafts: Draft[], grounds: Grounds): Piece[] {
  const { say, language } = grounds;
  const cards = reconcileCards(
    drafts.flatMap(draft => draft.cards),
    language,
  );
  const [answer = [], ...further] = cards.map(({ title, claims }, index) => {
    const cited = claims.flatMap(({ sentences }) => sentences);
    return cardOf(claims.map(findingOf), {
      key: index === 0 ? ANSWER_SLOT.key : `card-${index}`,
      section: index === 0 ? ANSWER_SLOT.section : 'detail',
      title:
        settleLabel(title, cited, grounds) ??
        say(index === 0 ? 'answer' : 'more'),
    });
  });
  const contested = cards
    .flatMap(({ claims }) => claims.flatMap(({ sentences }) => sentences))
    .flatMap(sentence => {
      const rival = grounds.sentences.find(other =>
        haveConflictingFigures(sentence, other),
      );
      return rival ? [sentence, rival] : [];
    });
  const disputed = drafts.flatMap(draft => draft.disputed);
  return [
    ...answer,
    ...buildDisagreementCard([...contested, ...disputed], say),
    ...further.flat(),
    ...drafts.flatMap(({ visuals }) => visuals),
  ];
}
