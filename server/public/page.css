@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin.woff2") format("woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("inter-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}

:root {
  --background: #f4f6f8;
  --header: #f4f7fb;
  --surface: #ffffff;
  --border: #dde4ed;
  --divider: #edf1f6;
  --input-border: #7f8795;
  --text: #182334;
  --muted: #59667a;
  --accent: #2457b3;
  --on-accent: #ffffff;
  --accent-tint: #e8effb;
  --success: #17703f;
  --success-tint: #e4f5ea;
  --warning: #8a4b00;
  --warning-tint: #fff1dc;
  --danger: #c22636;
  --danger-tint: #fdebed;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d131d;
    --header: #111926;
    --surface: #172131;
    --border: #283548;
    --divider: #212d3f;
    --text: #eef2f8;
    --muted: #9fadc2;
    --accent: #8db4ff;
    --on-accent: #0d131d;
    --accent-tint: #1d2f4f;
    --success: #74d69c;
    --success-tint: #143323;
    --warning: #ffc46b;
    --warning-tint: #3a2a0e;
    --danger: #ff8f9a;
    --danger-tint: #401a20;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.4px;
}
h2 {
  font-size: 18px;
  font-weight: 700;
}
a {
  color: var(--accent);
  font-weight: 600;
}
main,
.site-header > div {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}
main,
.card,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.site-header {
  background: var(--header);
  border-bottom: 1px solid var(--border);
}
.site-header > div {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 18px;
  font-weight: 800;
}
.card {
  padding: 24px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 16px;
}
.overline {
  color: var(--accent);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.muted {
  color: var(--muted);
}

.field {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 700;
}
.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  background: var(--surface);
  border: 1px solid var(--input-border);
  border-radius: 12px;
  color: inherit;
  font:
    400 16px Inter,
    system-ui,
    sans-serif;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 20px;
  background: var(--accent);
  border: 1px solid transparent;
  border-radius: 12px;
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--surface);
  border-color: var(--border);
  color: var(--accent);
}
.button.danger {
  background: var(--danger);
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.notice {
  padding: 12px 16px;
  background: var(--accent-tint);
  border-radius: 12px;
  color: var(--accent);
  font-weight: 600;
}
.notice.success {
  background: var(--success-tint);
  color: var(--success);
}
.notice.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
