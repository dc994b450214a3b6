:root {
  --page-width: 800px;
  --danger-text: #9a282f;
  --danger-soft: #ffdfdc;
  --success-text: #006e27;
  --success-soft: #d6f0dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --danger-text: #f87171;
    --danger-soft: #381e1d;
    --success-text: #4ade80;
    --success-soft: #172c1d;
  }
}

h2 {
  font-size: 1.125rem;
}

input {
  min-height: 50px;
  padding-inline: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

dl {
  display: grid;
  grid-template-columns: 7rem 1fr;
  align-items: baseline;
  gap: 4px 16px;
}

dialog.card {
  width: min(100% - 32px, 360px);
  margin: auto;
  padding: 24px;
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

.dialog {
  width: min(100%, 400px);
  margin: 10vh auto 0;
  padding: 24px;
}

.dialog label {
  margin-block: 8px -6px;
}

.dialog .button {
  min-height: 52px;
  margin-top: 12px;
}

article form {
  margin-top: 4px;
}

.tabs {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
}

.tabs a {
  padding: 11px 20px;
  border-radius: 999px;
  color: var(--muted);
  text-decoration: none;
}

.tabs [aria-current="page"],
.neutral {
  background: var(--raised);
  color: var(--text);
}

.accent {
  background: var(--accent-soft);
  color: var(--accent-text);
}

.danger {
  background: var(--danger-soft);
  color: var(--danger-text);
}

.success {
  background: var(--success-soft);
  color: var(--success-text);
}

.chip {
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
}

.snapshot {
  max-height: 480px;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--background);
  overflow-y: auto;
}

.snapshot :is(img, video) {
  display: block;
  max-width: 100%;
  max-height: 240px;
  border-radius: 8px;
}
