const DONE = 'saved|stored|deleted|erased|scheduled|remembered';
const PLACE = 'journal|diary|memory|memories|workspace|folder|calendar';

/** The usual ways of reporting a save or a deletion. */
const CLAIMS = [
  new RegExp(
    `\\bI(['’]ve| have)?( \\w+ly| just| now| also| already)? (${DONE}|sent|booked)\\b`,
    'i',
  ),
  new RegExp(`(\\bha(s|ve)|['’]s)( now)? been( \\w+ly)? (${DONE})\\b`, 'i'),
  new RegExp(
    `\\b(it|that|entry|entries|notes?|files?|list|memory|everything)(['’]s| is| are| was| were)?( now)? (${DONE})( \\w+ly| for you)?\\W*$`,
    'i',
  ),
  new RegExp(
    `^\\W*(done\\W+|all |\\w+ly )?(${DONE})( \\w+ly| it| that)?\\W*$`,
    'i',
  ),
  new RegExp(
    `\\b(${DONE}|added|removed|written|noted)\\b.{0,60}\\b(to|in|from) (your )?(${PLACE})\\W*$`,
    'i',
  ),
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

const SENTENCE_END = /(?<=[.!?] |[。！？\n])/;

/** Only code may say that something was saved or deleted, once it has been. */
export function withoutFalseClaims(text: string): string {
  return text
    .split(SENTENCE_END)
    .filter(sentence => !CLAIMS.some(claim => claim.test(sentence)))
    .join('')
    .trim();
}

const FOOTNOTE = / ?\\?\[\\?\^[\w-]*\\?\]|(?<=[\s.,;])\[\d{1,2}\]/g;
const LINK = /!?\[([^[\]]*)\]\([^()]*\)/g;

/** Only code may point at a source, so the model's own marks and links go. */
export function withoutReferences(markdown: string): string {
  const plainer = markdown.replace(LINK, '$1').replace(FOOTNOTE, '');
  return plainer === markdown ? markdown : withoutReferences(plainer);
}
