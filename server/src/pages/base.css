@font-face {
  font-family: 'Dela Gothic One';
  src: url('/assets/display.woff2') format('woff2');
  /* Headings ask for bold, so that the fallback font of other scripts matches this heavy face. */
  font-weight: 400 900;
  font-display: swap;
}
@font-face {
  font-family: Figtree;
  src: url('/assets/body.woff2') format('woff2');
  font-weight: 300 900;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #faf7f2;
  --surface: #ffffff;
  --surface-raised: #f0ebe3;
  --border: #ddd5ca;
  --text: #17141a;
  --text-muted: #625b66;
  --accent: #c42a0b;
  --on-accent: #ffffff;
  --accent-soft: #fdeae3;
  --success: #146c43;
  --warning: #845400;
  --danger: #b3123c;
  --display-font: 'Dela Gothic One', Figtree, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0d10;
    --surface: #18161b;
    --surface-raised: #242128;
    --border: #35313b;
    --text: #f6f1ea;
    --text-muted: #aaa3af;
    --accent: #ff5a3c;
    --on-accent: #1a0703;
    --accent-soft: #331713;
    --success: #5fd39a;
    --warning: #f5bd4f;
    --danger: #ff8098;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  font-family: var(--display-font);
  font-weight: 900;
  line-height: 1.2;
  word-break: keep-all;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input,
select,
textarea {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.muted {
  color: var(--text-muted);
}
