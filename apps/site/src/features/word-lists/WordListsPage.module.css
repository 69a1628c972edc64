.search {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--color-on-surface-variant);

  svg {
    position: absolute;
    left: var(--space-lg);
    pointer-events: none;
  }

  input {
    min-height: var(--size-field);
    padding-left: var(--size-touch-target);
    border-radius: var(--radius-control);
  }
}
