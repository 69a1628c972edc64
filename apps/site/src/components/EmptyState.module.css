.emptyState {
  display: grid;
  justify-items: center;
  gap: var(--space-xl);
  max-width: 28rem;
  margin: 3rem auto;
  text-align: center;
}
