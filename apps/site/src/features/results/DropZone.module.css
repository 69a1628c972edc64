.dropZone {
  row-gap: var(--space-lg);
  border: 2px dashed var(--color-outline);
  transition: background var(--duration-short);

  &[data-dragging='true'] {
    border-color: var(--color-primary);
    background: var(--color-primary-container);
  }
}

.status {
  flex: 1 1 20rem;

  [role='progressbar'] {
    margin-block: var(--space-xs);
  }
}
