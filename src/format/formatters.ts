/** Building an Intl formatter costs far more than using one, so each is kept. */
function kept<Options, Formatter>(
  build: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const built = new Map<string, Formatter>();
  return options => {
    const key = JSON.stringify(options);
    const formatter = built.get(key) ?? build(options);
    built.set(key, formatter);
    return formatter;
  };
}

export const numberFormatter = kept(
  (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(undefined, options),
);

export const dateFormatter = kept(
  (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(undefined, options),
);
