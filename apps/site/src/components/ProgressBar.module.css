.track {
  height: 0.625rem;
  border-radius: var(--radius-pill);
  background: var(--color-outline-variant);
}

.fill {
  min-width: 0.625rem;
  height: 100%;
  border-radius: inherit;
  background: var(--color-primary);
}
