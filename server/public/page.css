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
/* A script focuses these for screen readers; they are not controls. */
[tabindex="-1"]:focus-visible {
  outline: none;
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
  font-size: clamp(21px, 6.5vw, 26px);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.4px;
}
h2,
.outcome h3 {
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
  padding: var(--card-padding);
  overflow: hidden;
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
.footnote {
  padding: 0 16px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}
.card > header {
  display: grid;
  gap: 4px;
}
.spotlight {
  --accent: #cfdefb;
  --muted: #dfe9fc;
  margin: calc(-1 * var(--card-padding));
  margin-bottom: 0;
  padding: 24px var(--card-padding);
  background:
    conic-gradient(
      from 165deg at 92% -30px,
      #ffffff24,
      #ffffff08 62deg,
      #0000 0
    ),
    linear-gradient(135deg, #12264d, #2457b3);
  color: #ffffff;
}

.icon {
  width: 40px;
  padding: 10px;
  background: var(--accent-tint);
  border-radius: 12px;
  color: var(--accent);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.details {
  display: grid;
  gap: 16px;
  font-size: 15px;
  line-height: 1.4;
}
.details > div {
  position: relative;
  padding-left: 52px;
}
.details .icon {
  position: absolute;
  left: 0;
}
.details dt {
  font-weight: 700;
}
.details dd {
  color: var(--muted);
}
.outcome {
  justify-items: center;
  gap: 8px;
  padding-block: 32px;
  text-align: center;
  text-wrap: balance;
}
.outcome .icon {
  width: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 20px;
}
.outcome .button {
  margin-top: 12px;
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

::placeholder {
  color: var(--muted);
}
.field .code-input {
  min-height: 72px;
  color: var(--accent);
  font-size: 32px;
  font-weight: 800;
  letter-spacing: 0.25em;
  text-align: center;
  text-transform: uppercase;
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
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button:active {
  filter: brightness(0.86);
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
:is(.notice, .icon).success {
  background: var(--success-tint);
  color: var(--success);
}
:is(.notice, .icon).warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.notice.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
