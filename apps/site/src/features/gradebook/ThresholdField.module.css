.field {
  display: grid;
  grid-template-columns: auto auto minmax(0, 6rem) 1fr max-content;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);

  input:disabled {
    border-color: transparent;
  }

  p {
    grid-column: 2 / -1;
  }
}

.grade {
  display: grid;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-tile);
  background: var(--color-primary-container);
  color: var(--color-primary);
}
