import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { radius, shadow, size, space } from './measures';
import { createTypography, type Typography } from './typography';

export type Scheme = 'light' | 'dark';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  type: Typography;
  /** How many times larger than designed text appears. For layout code that must know. */
  fontScale: number;
  space: typeof space;
  radius: typeof radius;
  size: typeof size;
  shadow: typeof shadow;
}

function createTheme(
  scheme: Scheme,
  textScale: number,
  systemScale: number,
): Theme {
  return {
    scheme,
    colors: scheme === 'dark' ? darkColors : lightColors,
    type: createTypography(textScale),
    fontScale: textScale * systemScale,
    space,
    radius,
    size,
    shadow,
  };
}

const ThemeContext = createContext(createTheme('light', 1, 1));

interface ThemeProviderProps {
  scheme: Scheme;
  /** Enlargement that the system doesn't apply by itself: a browser's font size. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  textScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(scheme, textScale, fontScale),
    [scheme, textScale, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
