export type { ColorName } from './colors';
export { makeStyles } from './makeStyles';
export { ThemeProvider, useTheme, type Scheme, type Theme } from './theme';
export {
  MONOSPACE,
  weights,
  type TextVariant,
  type Weight,
} from './typography';
