.group {
  min-width: 0;
}

.chip {
  position: relative;
  max-width: 100%;
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-surface-variant);
  color: var(--color-on-surface-variant);
  font-size: var(--font-caption);
  font-weight: 800;

  /* The transparent input extends the touch target beyond the chip. */
  input {
    position: absolute;
    inset: 50% 0 auto;
    height: 100%;
    min-height: 2.75rem;
    margin: 0;
    opacity: 0;
    translate: 0 -50%;
    cursor: pointer;
  }

  &:hover {
    color: var(--color-primary);
  }

  &:has(:checked) {
    background: var(--color-primary-container);
    box-shadow: inset 0 0 0 1.5px var(--color-primary);
    color: var(--color-primary);
  }

  &:has(:focus-visible) {
    outline: 3px solid var(--color-primary);
    outline-offset: 2px;
  }
}
