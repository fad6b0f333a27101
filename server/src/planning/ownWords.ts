import { removeSentences } from '../evidence/text/removeSentences';

const DONE = 'saved|stored|deleted|erased';
const THING =
  'it|that|this|everything|entry|entries|notes?|files?|list|summary|memory|reminder';
const PLACE = 'journal|diary|memory|memories|workspace|folder|calendar';
const ADVERB = '( \\w+ly| just| now| also| already)?';

const ENGLISH_CLAIMS = [
  `\\bI(['’]ve| have)?${ADVERB} (${DONE}|scheduled|sent|booked)\\b`,
  `\\b(${THING}|your \\w+|\\.\\w+\\W?)(['’]s| has| have)${ADVERB} been${ADVERB} (${DONE}|scheduled)\\b`,
  `\\b(${THING})(['’]s| is| are| was| were)?${ADVERB} (${DONE})( \\w+ly| for you)?\\W*$`,
  `^\\W*(done\\W+|all |\\w+ly )?(${DONE})( \\w+ly| it| that| your \\w+)?\\W*$`,
  `\\b(${DONE}|added|removed|written|noted)\\b.{0,60}\\b(to|in|from) your (${PLACE})\\b`,
  `^\\W*(${DONE}|added|removed) (to|in|from) (${PLACE})\\b`,
];

/** The usual ways of reporting a save or a deletion. */
const CLAIMS = [
  ...ENGLISH_CLAIMS.map(claim => new RegExp(claim, 'i')),
  /(\b(ich habe|habe ich|dein\w* \S+ wurden?)\b.{0,60}|^\W*)(gespeichert|gelöscht)\W*$/i,
  /(j['’]ai|a été) (bien )?(enregistré|sauvegardé|supprimé)/i,
  /\b(he|se ha|ha sido) (guardad|eliminad|borrad)/i,
  /\b(ho|stat[ao]) (salvat|eliminat|cancellat)/i,
  /\b(salvei|guardei|apaguei|excluí)/i,
  /\b(ik heb|heb ik)\b.{0,60}(opgeslagen|verwijderd)/i,
  /\bj[ea]g har (lagret|gemt|sparat|slettet|raderat)/i,
  /(^|\s)я (сохранил|удалил)/i,
  /已.{0,12}(保存|删除|刪除|儲存)|(保存|削除)(しました|されました)|(저장|삭제)(했|되었)/,
];

/** Only code may say that something was saved or deleted, once it has been. */
export function withoutFalseClaims(text: string): string {
  return removeSentences(text, sentence =>
    CLAIMS.some(claim => claim.test(sentence)),
  );
}

const CODE = /((?<![`\\])(?:```[^`]+```|`[^`\n]+`)(?!`))/;
const FOOTNOTE = / ?\\?\[\\?\^[\w-]*\\?\]|(?: |(?<=[.,;]))\[\d{1,2}\]/g;
const LINK = /!?\[([^[\]]*)\]\([^()]*\)|<(\w+:[^\s<>]*)>/g;

function plainProse(prose: string): string {
  const plainer = prose.replace(LINK, '$1$2').replace(FOOTNOTE, '');
  // Taking one mark out can close another around it.
  return plainer === prose
    ? prose.replaceAll('](', '] (')
    : plainProse(plainer);
}

/** Only code may point at a source, so the model's own marks and links go. */
export function withoutReferences(markdown: string): string {
  return markdown
    .split(CODE)
    .map((piece, index) => (index % 2 === 0 ? plainProse(piece) : piece))
    .join('');
}
