.waiver-text {
  white-space: pre-wrap;
}

/* The stored image is dark ink on white, so the pad is white in both themes. */
canvas {
  width: 100%;
  height: 180px;
  background: #ffffff;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  cursor: crosshair;
  touch-action: none;
}
.signature-actions {
  display: flex;
  justify-content: space-between;
}
.signature-actions button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  background: none;
  border: 0;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}
