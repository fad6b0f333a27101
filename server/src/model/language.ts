const names = new Intl.DisplayNames('en', {
  type: 'language',
  fallback: 'none',
});

/** The code of a known language, from a tag such as "pt-BR". */
export function languageCode(tag: string): string | undefined {
  const code = /^[a-z]{2,3}(?![a-z])/.exec(tag.toLowerCase())?.[0];
  return code && names.of(code) ? code : undefined;
}

/** Small models follow "in German" better than "in de". */
export function languageName(language: string): string {
  return names.of(languageCode(language) ?? 'en') ?? 'English';
}

/** Returns the user's `locale` if it is a variant of `language`, and otherwise `language`. */
export function selectLocale(language: string, locale: string): string {
  return new Intl.Locale(locale).language === language ? locale : language;
}
