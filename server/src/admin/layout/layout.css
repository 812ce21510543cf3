:root {
  /* Keeps a focused field above the sticky buttons. */
  scroll-padding-bottom: 96px;
  --halftone: radial-gradient(var(--border) 1.2px, transparent 1.6px) 0 0 / 12px 12px;
}

h1,
h2,
p,
ul,
ol,
dl,
dd,
blockquote {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
h1 {
  font-size: clamp(24px, 4vw, 34px);
}
h2 {
  font-size: clamp(16px, 2.4vw, 19px);
}
h1 + p,
h2 + p {
  margin-top: 4px;
}
h2 a {
  color: inherit;
  text-decoration: none;
}
h2 a:hover {
  text-decoration: underline;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.stack > p {
  margin: 0;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.site main {
  max-width: 1120px;
  padding: 24px 16px 64px;
}

.sidebar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--surface-raised);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font: 17px var(--display-font);
  text-decoration: none;
}
.brand img {
  width: 1.9em;
  height: 1.9em;
}

.sidebar nav {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  order: 1;
  gap: 4px;
  width: 100%;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border-radius: 12px;
  color: var(--text-muted);
  font-size: 15px;
  font-weight: 700;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--surface-raised);
  color: var(--text);
}
.sidebar nav a[aria-current='page'] {
  background: var(--text);
  color: var(--background);
}

.count {
  min-width: 22px;
  padding: 1px 6px;
  border-radius: 7px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 13px;
  text-align: center;
}

.account span {
  display: none;
}

.gate {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: var(--halftone);
}
.gate .card {
  width: 100%;
  max-width: 400px;
  padding: clamp(16px, 6vw, 32px);
  border-radius: 24px;
}
.gate h1 {
  font-size: 24px;
}

@media (min-width: 840px) {
  .site {
    display: grid;
    grid-template-columns: 232px minmax(0, 1fr);
  }
  .site main {
    padding: 40px;
  }
  .sidebar {
    position: sticky;
    top: 0;
    flex-flow: column;
    align-items: stretch;
    gap: 24px;
    height: 100dvh;
    padding: 32px 16px 24px;
    overflow-y: auto;
    border-right: 1px solid var(--surface-raised);
    border-bottom: 0;
  }
  .sidebar .brand {
    padding-inline: 8px;
  }
  .sidebar nav {
    flex: 1;
    grid-template-columns: 1fr;
    align-content: start;
    order: 0;
  }
  .sidebar nav a {
    justify-content: space-between;
    padding-inline: 12px;
  }
  .account {
    display: grid;
    gap: 8px;
    text-align: center;
    overflow-wrap: anywhere;
  }
  .account span {
    display: block;
  }
}

@media (min-width: 1080px) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  }
}
