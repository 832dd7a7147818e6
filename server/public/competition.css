.summary {
  gap: 0;
  padding: 0;
  overflow: hidden;
}
.summary > .stack {
  padding: 20px;
}
.poster img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}
.summary dl > div {
  display: grid;
  grid-template-columns: 5em 1fr;
  gap: 12px;
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}
.summary dt {
  color: var(--muted);
}
.summary dd {
  font-weight: 600;
}
.description {
  white-space: pre-line;
}

#schedule {
  gap: 12px;
  padding-top: 8px;
}
.schedule-heading p {
  font-size: 13px;
}
.days {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.days a {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 22px;
  color: var(--text);
  font-size: 15px;
  text-decoration: none;
}
.days a[aria-current="true"] {
  background: var(--accent);
  border-color: var(--accent);
  color: var(--on-accent);
}

.running-order {
  gap: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;
  font-size: 15px;
  line-height: 1.35;
}
.running-order li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}
.running-order li + li {
  border-top: 1px solid var(--divider);
}
.running-order .section {
  background: var(--accent-tint);
  color: var(--accent);
}
.running-order .on_stage:not(.section) {
  background: var(--success-tint);
}
.running-order :is(.break, .finished, .cancelled):not(.section),
.running-order :is(s, small) {
  color: var(--muted);
}
.running-order :is(s, small) {
  font-size: 13px;
}
.time {
  display: grid;
  flex: none;
  min-width: 3.2em;
  font-variant-numeric: tabular-nums;
}
.time s ~ b {
  color: var(--warning);
}
.subject {
  display: grid;
  flex: 1;
}
.subject b {
  font-weight: 600;
}
.badge {
  flex: none;
  font-size: 13px;
  font-weight: 700;
}
.on_stage .badge {
  color: var(--success);
}
.assistive {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
