.facts {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: var(--space-lg) var(--space-md);

  @media (width < 42rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
