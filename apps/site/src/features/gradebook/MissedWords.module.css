.words {
  display: grid;
  grid-template-columns: fit-content(50%) 1fr auto;
  gap: var(--space-sm) var(--space-lg);

  li {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: subgrid;
    align-items: center;
  }

  li > :first-child {
    overflow-wrap: anywhere;
  }
}
