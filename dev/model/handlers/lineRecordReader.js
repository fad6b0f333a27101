/* exported read */

// Reads records separated by blank lines or by BEGIN: and END: lines.
// A record of "key: value" lines becomes a table row; any other, text.
const SEPARATOR = /\n\s*\n|^(?:BEGIN|END):.*$/m;
const FIELD = /^([a-z][\w -]{0,30}?)(?:;[^:]*)?\s*[:=]\s*(.*)$/i;
const LETTER = /\p{L}/u;

function parseFields(lines) {
  const row = Object.create(null);
  for (const line of lines) {
    const [, key, value] = FIELD.exec(line);
    row[key] = key in row ? `${row[key]}; ${value}` : value;
  }
  return row;
}

function read(file) {
  const rows = [];
  const paragraphs = [];
  for (const record of file.text.replace(/\r\n?/g, '\n').split(SEPARATOR)) {
    const lines = record
      .split('\n')
      .map(line => line.trim())
      .filter(Boolean);
    if (lines.length > 1 && lines.every(line => FIELD.test(line))) {
      rows.push(parseFields(lines));
    } else {
      // Counters and timestamps stay apart from the wrapped prose.
      paragraphs.push(
        lines.filter(line => !LETTER.test(line)).join(' '),
        lines.filter(line => LETTER.test(line)).join(' '),
      );
    }
  }
  return { text: paragraphs.join('\n'), tables: [{ name: 'records', rows }] };
}
