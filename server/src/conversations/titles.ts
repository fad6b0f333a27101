import { sql, type SQL } from 'drizzle-orm';
import { storable } from '../db/storable';
import { conversations } from './tables';

const SHORT_TITLE_LENGTH = 60;

function shortTitle(text: string): string {
  const letters = [...storable(text).replace(/\s+/g, ' ').trim()];
  return letters.length < SHORT_TITLE_LENGTH
    ? letters.join('')
    : `${letters
        .slice(0, SHORT_TITLE_LENGTH - 1)
        .join('')
        .replace(/ \S{0,15}$/, '')}…`;
}

/** A new value for the title column, which spares a title that was chosen already. */
export function titleUnlessNamed(text: string): SQL {
  const { named, title } = conversations;
  const suggestion = shortTitle(text) || title;
  return sql`case when ${named} then ${title} else ${suggestion} end`;
}
