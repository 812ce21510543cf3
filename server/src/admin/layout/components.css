.card {
  padding: clamp(16px, 2vw, 20px);
  border: 1px solid var(--surface-raised);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
}
/* A popover is not modal: a click on its backdrop would reach the buttons behind it. */
.site:has(:popover-open) {
  pointer-events: none;
}
.card[popover] {
  pointer-events: auto;
  max-width: min(400px, 92vw);
}
.card::backdrop {
  background: rgb(5 4 6 / 64%);
}

.flash {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font-weight: 600;
}

.empty {
  padding: 88px 24px;
  border-radius: 16px;
  text-align: center;
  background:
    radial-gradient(closest-side, var(--background) 55%, transparent 130%), var(--halftone);
}

.button:hover {
  filter: brightness(1.08);
}
.button:active {
  opacity: 0.7;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions.sticky {
  position: sticky;
  bottom: 0;
  margin-block: -12px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

/* The second click of a double click must not decide the item that moved into its place. */
.flash ~ article .actions {
  animation: ignore-clicks 500ms step-end;
}
@keyframes ignore-clicks {
  from {
    pointer-events: none;
  }
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  margin-block: -6px;
  font-size: 14px;
  font-weight: 600;
}
.links a {
  color: inherit;
  line-height: 44px;
  text-underline-offset: 3px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 6px;
}
.badge {
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--surface-raised);
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 700;
}
.badge::first-letter,
.summary > .muted::first-letter {
  text-transform: uppercase;
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.danger,
.error {
  color: var(--danger);
}

.cover {
  display: grid;
  flex: none;
  place-items: center;
  align-self: start;
  width: var(--cover-width, 64px);
  aspect-ratio: 2 / 3;
  overflow: hidden;
  border-radius: 12px;
  background: var(--halftone), var(--surface-raised);
  font: 28px var(--display-font);
}
.cover img {
  width: 100%;
  aspect-ratio: inherit;
  object-fit: cover;
}

.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 6px;
}
blockquote {
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  white-space: pre-line;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 32px;
}
.figures div {
  display: flex;
  flex-direction: column-reverse;
}
.figures dt {
  color: var(--text-muted);
  font-size: 13px;
}
.figures dd {
  font: 28px / 1.25 var(--display-font);
}
.status .figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  align-items: stretch;
  gap: 8px;
}
.status .figures div {
  justify-content: start;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  background: var(--background);
  font-weight: 400;
  resize: vertical;
}
.field [aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.field p {
  font-size: 14px;
  font-weight: 400;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
}
.checkbox input {
  width: 20px;
  margin: 0;
}
.search {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
}

.return {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px 20px;
}
.return > :is(.figures, .evidence, .actions) {
  grid-column: 1 / -1;
}

.evidence {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  font-size: 14px;
}
.evidence a {
  display: block;
  padding-inline: 12px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--background);
  color: var(--text-muted);
  line-height: 44px;
  text-decoration: none;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.evidence a:hover {
  text-decoration: underline;
}
.evidence strong {
  color: var(--accent);
}

.series-header {
  --cover-width: clamp(72px, 12vw, 104px);
  display: flex;
  gap: 20px;
}

.series-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(400px, 100%), 1fr));
  gap: 8px;
}
.series-list .card {
  display: flex;
  gap: 16px;
  height: 100%;
  padding: 12px;
  line-height: 1.3;
  text-decoration: none;
}
.series-list .card:hover {
  border-color: var(--text-muted);
}

.entries li {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.entries li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--surface-raised);
}
.entries .muted {
  font-size: 14px;
}

.change {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
  font-size: 14px;
}
.change del {
  color: var(--text-muted);
}
.change ins {
  color: var(--success);
  text-decoration: none;
}

@media (min-width: 1080px) {
  .return {
    --cover-width: 112px;
    grid-template-columns: auto minmax(0, 1fr) auto;
  }
  .return > .cover {
    grid-row: span 3;
  }
  .return > .figures {
    grid-column: 3;
  }
  .return > :is(.evidence, .actions) {
    grid-column: 2 / -1;
  }
}
