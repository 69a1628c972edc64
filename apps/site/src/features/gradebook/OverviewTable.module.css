.overview {
  padding-left: 0;

  th {
    min-width: 7rem;
  }

  th:first-child {
    position: sticky;
    left: 0;
    min-width: 8.5rem;
    padding-left: var(--space-lg);
    background: var(--color-surface);
    overflow-wrap: anywhere;
  }
}
