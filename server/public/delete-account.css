.effects > div {
  padding: 12px 0;
  border-top: 1px solid var(--divider);
}
.effects > div:last-child {
  padding-bottom: 0;
}
.effects dt {
  font-weight: 700;
}
.effects dd {
  color: var(--muted);
}
#confirmation {
  outline: none;
}
