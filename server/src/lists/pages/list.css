/* The hero is dark in both colour schemes, so that its text has contrast over any cover. */
:root {
  --ink: #0e0d10;
  --paper: #f6f1ea;
}

body:has(.hero) .site-header {
  margin-bottom: calc(-1 * var(--header-height));
  color: var(--paper);
}

.hero {
  position: relative;
  overflow: hidden;
  padding-block: calc(var(--header-height) + 12px) clamp(52px, 8vw, 104px);
  background: #331713;
  color: var(--paper);
  clip-path: polygon(0 0, 100% 0, 100% calc(100% - clamp(20px, 4vw, 56px)), 0 100%);
}

.backdrop {
  position: absolute;
  inset: -96px;
  display: flex;
  flex-direction: row-reverse;
  filter: blur(56px) saturate(1.7) brightness(0.38);
}

.backdrop .cover {
  flex: 1;
  aspect-ratio: auto;
  border-radius: 0;
}

.hero::after {
  content: '';
  position: absolute;
  inset: 0;
  background: radial-gradient(rgb(255 255 255 / 0.14) 1.2px, transparent 1.7px) 0 0 / 9px 9px;
  mask-image: linear-gradient(215deg, black, transparent 58%);
}

.hero-content {
  position: relative;
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: 32px;
}

.hero-text {
  flex: 1;
  min-width: 0;
}

.byline {
  display: flex;
  align-items: baseline;
  gap: 12px;
  margin: 0;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.count {
  flex: none;
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--paper);
  color: var(--ink);
  font-size: 0.8125rem;
  font-weight: 800;
}

.hero h1 {
  margin: 14px 0 0;
  font-size: clamp(1.875rem, 5.2vw, 3.75rem);
  line-height: 1.12;
  text-wrap: balance;
}

.hero h1.long {
  font-size: clamp(1.5rem, 3.8vw, 2.75rem);
}

.description {
  max-width: 52ch;
  margin: 16px 0 0;
  font-size: clamp(1rem, 1.6vw, 1.1875rem);
  white-space: pre-line;
  opacity: 0.9;
}

.fan {
  --cover-width: clamp(104px, 33vw, 196px);
  display: grid;
  flex: none;
  justify-content: center;
}

.fan .cover {
  --offset: 0;
  --depth: 0;
  z-index: calc(2 - var(--depth));
  grid-area: 1 / 1;
  width: var(--cover-width);
  box-shadow:
    0 0 0 1px rgb(255 255 255 / 0.18),
    0 16px 40px rgb(0 0 0 / 0.55);
  transform: translate(calc(var(--offset) * 38%), calc(var(--depth) * 3%))
    rotate(calc(var(--offset) * 7deg)) scale(calc(1 - var(--depth) * 0.11));
}

.fan .cover:nth-child(2) {
  --offset: 1;
  --depth: 1;
}

.fan .cover:nth-child(3) {
  --offset: -1;
  --depth: 1;
}

.fan .cover:nth-child(4) {
  --offset: 2;
  --depth: 2;
}

.fan .cover:nth-child(5) {
  --offset: -2;
  --depth: 2;
}

.fan[data-count='2'] .cover:first-child {
  --offset: -0.7;
}

@media (min-width: 900px) {
  .hero {
    padding-top: calc(var(--header-height) + 32px);
  }

  .hero-content {
    flex-direction: row-reverse;
    align-items: center;
  }

  .fan {
    width: 470px;
  }
}

.cover {
  position: relative;
  overflow: hidden;
  aspect-ratio: 2 / 3;
  border-radius: 12px;
}

.cover > * {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover path {
  fill: var(--ink);
  opacity: 0.35;
}

.cover text {
  fill: var(--paper);
  font: 44px var(--display-font);
  text-anchor: middle;
}

.series-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(132px, 18vw, 176px), 1fr));
  gap: clamp(28px, 4vw, 44px) clamp(16px, 2vw, 24px);
  margin: 28px 0 0;
  padding: 0;
  list-style: none;
}

.series-grid li {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.rank {
  position: absolute;
  min-width: 44px;
  margin: -12px 0 0 -8px;
  padding: 0 8px 3px;
  border: 3px solid var(--background);
  border-radius: 13px;
  background: var(--accent);
  color: var(--on-accent);
  font: 1.0625rem / 35px var(--display-font);
  text-align: center;
  rotate: -6deg;
}

.series-grid h2 {
  margin: 8px 0 0;
  font:
    700 1rem / 1.3 Figtree,
    system-ui,
    sans-serif;
}

.series-grid p {
  flex: 1;
  margin: 4px 0 0;
  font-size: 0.8125rem;
}

.series-grid .button {
  margin-top: 12px;
}

.series-grid .button:hover,
.series-grid .button:active {
  background: var(--text);
  color: var(--background);
}

.series-grid .button svg {
  width: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.empty {
  margin-block: 56px;
  text-align: center;
}

.about {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 20px;
  margin-top: 56px;
  padding: 24px;
  border: 1px solid var(--surface-raised);
  border-radius: 24px;
  background: var(--surface);
}

.about div {
  flex: 1 1 240px;
}

.about strong {
  font: 1.25rem / 1.3 var(--display-font);
}

.about p {
  margin: 6px 0 0;
}

.credit {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 24px;
  margin-bottom: 0;
  font-size: 0.875rem;
}

.credit a {
  padding-block: 12px;
  color: inherit;
}

.message {
  padding-block: clamp(16px, 10vh, 120px) 32px;
  text-align: center;
}

.message h1 {
  margin: 8px 0 0;
  font-size: clamp(1.625rem, 6vw, 2.5rem);
}

.message p {
  max-width: 42ch;
  margin: 12px auto 24px;
}

.burst {
  display: grid;
  place-items: center;
}

.burst::before {
  content: '';
  width: 280px;
  height: 220px;
  background: repeating-conic-gradient(var(--border) 0 2deg, transparent 2.5deg 10deg);
  mask-image: radial-gradient(closest-side, transparent 52%, black 68%, transparent);
}

.burst::before,
.burst img {
  grid-area: 1 / 1;
}

.report {
  display: grid;
  gap: 8px;
  font-weight: 700;
}

.report fieldset {
  display: grid;
  gap: 8px;
  margin: 16px 0;
  padding: 8px 0 0;
  border: 0;
}

.report legend {
  padding: 0;
}

.report fieldset label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 2px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  font-weight: 500;
  cursor: pointer;
}

.report label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-soft);
}

.report input {
  flex: none;
  width: 18px;
  margin: 0;
}

.report textarea {
  font-weight: 400;
  resize: vertical;
}

.report [role='alert'] {
  color: var(--danger);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
