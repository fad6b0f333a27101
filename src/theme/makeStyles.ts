import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './theme';

/** Returns a hook for a style sheet, which is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet =
      sheets.get(theme) ?? StyleSheet.create<Styles>(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
