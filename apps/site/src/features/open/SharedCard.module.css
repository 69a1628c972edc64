.column {
  width: min(38rem, 100%);
  margin-inline: auto;
}

.summary {
  justify-items: center;
  padding: var(--space-xxl) var(--space-xl) var(--space-xl);
  text-align: center;

  > * {
    max-width: min(26rem, 100%);
  }
}
