.item {
  padding: 0;

  summary {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-md) var(--space-lg);
    border-radius: var(--radius-card);
    cursor: pointer;
  }

  summary::-webkit-details-marker {
    display: none;
  }

  &:has(summary:hover) {
    border-color: var(--color-primary);
  }

  [open] > summary > svg {
    rotate: 180deg;
  }
}

.text {
  display: grid;
  flex: 1 1 16rem;
  overflow-wrap: anywhere;
}

.report {
  padding: 0 var(--space-md) var(--space-md);
}
