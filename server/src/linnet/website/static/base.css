/* The values of LOOK.md, for every page that the server renders. */

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-display: swap;
  src: url("fonts/AtkinsonHyperlegibleNext_400Regular.ttf");
}

@font-face {
  font-family: "Atkinson Hyperlegible Next";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/AtkinsonHyperlegibleNext_700Bold.ttf");
}

:root {
  color-scheme: light dark;
  --page-width: 560px;
  --background: #f1f2f7;
  --surface: #ffffff;
  --raised: #e8eaf1;
  --border: #dadde6;
  --text: #1f2129;
  --muted: #5b5d65;
  --accent-fill: #968ff8;
  --on-accent: #0c0a20;
  --accent-text: #5246a7;
  --accent-soft: #e4e5ff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111318;
    --surface: #1a1d24;
    --raised: #22252e;
    --border: #2b303d;
    --text: #e0e0e6;
    --muted: #9a9ca6;
    --accent-text: #b4afff;
    --accent-soft: #242439;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: var(--page-width);
  margin-inline: auto;
  padding: 0 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 "Atkinson Hyperlegible Next",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

/* The typeface lacks some Vietnamese letters, so words would mix two fonts. */
body:lang(vi) {
  font-family: system-ui, sans-serif;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
}

a {
  color: var(--accent-text);
  font-weight: 700;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding-block: 16px;
}

.site-header strong {
  margin-inline-end: auto;
  font-size: 1.25rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.spread {
  justify-content: space-between;
}

.centered {
  align-items: center;
  text-align: center;
}

.centered .row {
  justify-content: center;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.empty {
  padding-block: 64px;
  text-wrap: balance;
}

.status-icon {
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--accent-soft);
  fill: none;
  stroke: var(--accent-text);
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.empty .button {
  margin-top: 12px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding-inline: 24px;
  border: 0;
  border-radius: 999px;
  background: var(--accent-fill);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  scale: 0.96;
}

.muted,
.label,
.caption {
  color: var(--muted);
}

.label {
  font-size: 0.8125rem;
  font-weight: 700;
}

.caption {
  font-size: 0.75rem;
}

.user-text {
  white-space: pre-wrap;
}
