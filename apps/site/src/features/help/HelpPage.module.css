.columns {
  display: grid;
  align-items: start;
  gap: var(--space-xxl);
  margin-top: var(--space-sm);
}

.contents a {
  display: flex;
  align-items: center;
  min-height: 2.75rem;
  text-decoration: none;

  &:hover,
  &:active {
    text-decoration: underline;
  }
}

.sections {
  gap: var(--space-xxl);
}

@media (width >= 48rem) {
  .columns {
    grid-template-columns: 15rem minmax(0, 1fr);
  }

  .contents {
    position: sticky;
    top: var(--space-xl);
    padding-top: var(--space-xs);

    a {
      min-height: var(--space-xxl);
    }
  }
}
