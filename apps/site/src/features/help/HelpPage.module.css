.columns {
  display: grid;
  align-items: start;
  gap: var(--space-xxl);
  margin-top: var(--space-sm);
}

.contents > * {
  padding-bottom: var(--space-sm);
}

.contents a {
  display: flex;
  align-items: center;
  gap: var(--space-md);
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
    grid-template-columns: 16.5rem minmax(0, 1fr);
  }

  .contents {
    font-size: var(--font-caption);

    @media (height >= 46rem) {
      position: sticky;
      top: var(--space-lg);
    }

    a {
      min-height: var(--space-xxl);
    }
  }
}
