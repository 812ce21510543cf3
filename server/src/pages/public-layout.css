body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  --header-height: 72px;
}

main {
  flex: 1;
}

.column {
  width: 100%;
  max-width: 1152px;
  margin-inline: auto;
  padding-inline: clamp(16px, 4vw, 40px);
}

.column.narrow {
  max-width: 720px;
}

.site-header {
  position: relative;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--header-height);
  font-weight: 700;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  padding-block: 24px;
  font-size: 0.875rem;
}

.site-footer a {
  padding-block: 12px;
  color: var(--text-muted);
}

.prose h1 {
  margin-block: 24px 8px;
  font-size: clamp(1.625rem, 6vw, 2.5rem);
}

.prose h2 {
  margin-block: 36px 8px;
  font-size: 1.125rem;
}

.prose p {
  margin-block: 8px 12px;
  line-height: 1.65;
}
