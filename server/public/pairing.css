.upload {
  display: grid;
  gap: 12px;
}
.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 32px 16px;
  background: var(--background);
  border: 2px dashed var(--input-border);
  border-radius: 16px;
  text-align: center;
}
.drop-zone:hover,
.drop-zone.is-dragging {
  background: var(--accent-tint);
  border-color: var(--accent);
}
.drop-zone:has(:focus-visible) {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.drop-zone .icon {
  margin-bottom: 8px;
}
.drop-zone .link {
  color: var(--accent);
  text-decoration: underline;
}

.transfer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.transfer progress,
.transfer .button {
  grid-column: 1 / -1;
  width: 100%;
}
progress {
  height: 8px;
  overflow: hidden;
  appearance: none;
  background: var(--border);
  border: 0;
  border-radius: 4px;
}
/* A browser drops a whole selector list that names another engine's pseudo-element. */
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  font-variant-numeric: tabular-nums;
}
