.poster {
  margin: calc(-1 * var(--card-padding));
  margin-bottom: 0;
}
.poster img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  object-fit: cover;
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
  flex-wrap: wrap;
  padding: 3px;
  background: var(--divider);
  border: 1px solid var(--border);
  border-radius: 12px;
}
.days a {
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 9px;
  color: var(--muted);
  font-size: clamp(13px, 4vw, 15px);
  text-decoration: none;
  outline-offset: -3px;
}
.days a[aria-current="true"] {
  background: var(--surface);
  box-shadow: 0 1px 3px #0d131d26;
  color: var(--accent);
  font-weight: 700;
}

.on-stage-now {
  display: grid;
  margin: 0;
  padding-block: 16px;
  border-radius: 20px;
  text-decoration: none;
}
.on-stage-now b {
  font-size: 21px;
  font-weight: 800;
}
#schedule > h3 {
  margin-top: 12px;
}

.running-order {
  gap: 0;
  padding: 0;
  list-style: none;
  font-size: 15px;
  line-height: 1.35;
}
.running-order li {
  position: relative;
  scroll-margin-top: 30vh;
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
  padding: 3px 10px;
  background: var(--divider);
  border-radius: 12px;
  font-size: 12px;
  font-weight: 700;
}
.on_stage .badge {
  background: var(--success);
  color: var(--on-accent);
}
.cancelled .subject b {
  text-decoration: line-through;
}
.assistive {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
