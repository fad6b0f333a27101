import { stemmer } from 'stemmer';
import { wordList } from '../text/words';

/** Words that head or frame a fact without asserting one, so need no source. */
const PLAIN_WORDS = new Set(
  wordList(`
    advantage advice age amount annual answer area average background benefit
    best capacity category cause change choice city company comparison condition
    cons context cost count country current date deadline depth description detail
    development difference disadvantage distance drawback duration effect
    efficiency eligibility estimate event example expert fact feature fee figure
    finding first height highlight history impact item key kind latest length level
    lifespan limit location main measure method milestone model month name new news
    next note number official option outcome outlook overview people performance
    period place plan point population price product pros purpose range rate
    rating reason recent recommendation report requirement research researcher
    result risk rule share size source speed statistic status step strength study
    summary temperature time timeline tip today total trend type update use value
    version weakness weight width year
    aktuell anzahl dauer datum gewicht geschichte größe hintergrund höhe jahr
    kosten länge nachteile ort preis überblick vergleich vorteile wert zahlen`).map(
    word => stemmer(word),
  ),
);

export function isPlainWord(word: string): boolean {
  return PLAIN_WORDS.has(stemmer(word));
}
