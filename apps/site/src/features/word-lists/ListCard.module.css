.card {
  position: relative;
  grid-template-rows: auto 1fr auto;
  transition:
    border-color var(--duration-short),
    scale var(--duration-short);

  &:hover {
    border-color: var(--color-primary);
  }

  &:active {
    scale: 0.98;
  }

  &:has(:focus-visible) {
    outline: 3px solid var(--color-primary);
  }

  button {
    max-width: 100%;
    outline: none;
    text-align: start;
  }

  /* Makes the whole card the button's target. */
  button::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.sample {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
