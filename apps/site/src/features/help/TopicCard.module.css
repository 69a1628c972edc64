.topic {
  padding: clamp(var(--space-lg), 3vw, var(--space-xl));

  &:target {
    border-color: var(--color-primary);
  }

  li::marker {
    color: var(--color-primary);
    font-weight: 800;
  }
}

.note {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-tile);
  background: var(--color-surface-variant);
}
