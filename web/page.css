@import './inter.css';

/* The theme's canvas and link colours, which the page needs before any script has run. */
html {
  color-scheme: light dark;
  background: light-dark(#f9fafb, #101010);
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
}

/* :where() lets a component draw its own ring instead. */
:where(:focus-visible) {
  outline: 2px solid light-dark(#215ee6, #60a5fa);
  outline-offset: -2px;
}
