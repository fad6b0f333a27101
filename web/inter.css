/* Subsets of assets/fonts. A browser fetches one only when the page uses its characters. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/inter-extended-400.woff2');
  unicode-range: U+100-24F, U+300-52F, U+1E00-1EFF, U+2070-20BF, U+2248-2265;
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/inter-latin-400.woff2');
  unicode-range:
    U+20-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('/fonts/inter-extended-500.woff2');
  unicode-range: U+100-24F, U+300-52F, U+1E00-1EFF, U+2070-20BF, U+2248-2265;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('/fonts/inter-latin-500.woff2');
  unicode-range:
    U+20-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/inter-extended-600.woff2');
  unicode-range: U+100-24F, U+300-52F, U+1E00-1EFF, U+2070-20BF, U+2248-2265;
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/inter-latin-600.woff2');
  unicode-range:
    U+20-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/inter-extended-700.woff2');
  unicode-range: U+100-24F, U+300-52F, U+1E00-1EFF, U+2070-20BF, U+2248-2265;
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/inter-latin-700.woff2');
  unicode-range:
    U+20-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2190-2193, U+2212;
}
