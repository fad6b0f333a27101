/* exported read */

// Reads XML. Each repeated element with several fields becomes a table.
const TOKEN =
  /<!--[^]*?-->|<!\[CDATA\[([^]*?)\]\]>|<[?!][^>]*>|<(\/?)([^\s/>]+)((?:"[^"]*"|'[^']*'|[^>"'])*)>|([^<]+)/g;
const ATTRIBUTE = /([^\s=]+)\s*=\s*(["'])([^]*?)\2/g;
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function decodeEntities(text) {
  return text.replace(/&#(\w+);|&(\w+);/g, (entity, code, name) =>
    code ? String.fromCodePoint(Number('0' + code)) : ENTITIES[name] || entity,
  );
}

function read(file) {
  const stack = [{ fields: {}, text: '' }];
  const rowsByName = new Map();

  function closeElement() {
    const { name, fields, text } = stack.pop();
    const parent = stack[stack.length - 1];
    const value = text.trim();
    if (!Object.keys(fields).length && !(name in parent.fields)) {
      Object.assign(parent.fields, value && { [name]: value });
      return;
    }
    const rows = rowsByName.get(name) || [];
    rows.push(value ? { ...fields, [name]: value } : fields);
    rowsByName.set(name, rows);
  }

  for (const match of file.text.matchAll(TOKEN)) {
    const [, cdata, slash, name, attributes, text] = match;
    if (name && !slash) {
      const fields = {};
      for (const [, key, , value] of attributes.matchAll(ATTRIBUTE)) {
        if (!/^(xmlns|xsi:)/.test(key)) {
          fields[key] = decodeEntities(value);
        }
      }
      stack.push({ name, fields, text: '' });
    }
    if (!name) {
      stack[stack.length - 1].text +=
        cdata || decodeEntities(text || '').trim();
    } else if (slash || attributes.endsWith('/')) {
      closeElement();
    }
  }

  const lines = Object.values(stack[0].fields);
  const tables = [];
  for (const [name, rows] of rowsByName) {
    if (rows.length > 1 && rows.some(row => Object.keys(row).length > 1)) {
      tables.push({ name, rows });
      continue;
    }
    for (const [key, value] of rows.flatMap(Object.entries)) {
      lines.push(`${name} ${key}: ${value}`);
    }
  }
  return { text: lines.join('\n'), tables };
}
