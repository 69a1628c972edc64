.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-button);
  padding: var(--space-sm) 1.25rem;
  border-radius: var(--radius-control);
  color: var(--tone);
  font-weight: 800;
  text-decoration: none;
  transition:
    scale var(--duration-short),
    box-shadow var(--duration-short);

  &:hover {
    box-shadow: 0 0 0 2px color-mix(in srgb, var(--tone) 35%, transparent);
  }

  &:active {
    scale: 0.97;
  }

  &:disabled {
    background: var(--color-surface-variant);
    color: var(--color-on-surface-variant);
    pointer-events: none;
  }

  @media (width < 42rem) {
    flex-grow: 1;
  }
}

.filled {
  background: var(--tone);
  color: var(--color-on-primary);
}

.tonal {
  background: var(--tone-container);
}

.text,
.text:disabled {
  background: none;
}
