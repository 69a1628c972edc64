.list {
  max-height: 13rem;
  overflow-y: auto;

  li {
    margin-top: var(--space-xs);
  }
}
