// Tests see the same numbers and dates, whatever the computer's own locale.
for (const name of ['Collator', 'DateTimeFormat', 'NumberFormat'] as const) {
  const british = new Proxy(Intl[name], {
    construct: (Formatter, [locale = 'en-GB', options]) =>
      new Formatter(locale, options),
  });
  Object.assign(Intl, { [name]: british });
}
