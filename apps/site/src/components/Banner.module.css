.banner {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: var(--space-md);
  padding: 1.25rem;
  border-radius: var(--radius-card);
  background: var(--tone-container);
  color: var(--tone);
}

.icon {
  grid-row: span 2;
  width: var(--size-icon-tile);
  height: var(--size-touch-target);

  @media (width < 42rem) {
    width: 1.625rem;
    height: 1.625rem;
  }
}

.message {
  color: var(--color-on-surface);
}
