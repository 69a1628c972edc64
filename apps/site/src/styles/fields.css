input,
textarea {
  width: 100%;
  min-height: var(--size-touch-target);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-tile);
  background: var(--color-surface);
  color: var(--color-on-surface);
  font: inherit;

  &:focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--color-error);
    outline-color: var(--color-error);
  }
}

textarea {
  display: block;
  resize: vertical;
}

::placeholder {
  color: var(--color-on-surface-variant);
  opacity: 1;
}
