.pill {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--tone-container);
  color: var(--tone);
  font-size: var(--font-caption);
  font-weight: 800;
  white-space: nowrap;
}
