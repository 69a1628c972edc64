.stack,
.stack-tight {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
}

.stack-tight {
  gap: var(--space-sm);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.row > * {
  min-width: 0;
}

.space-between {
  justify-content: space-between;
}

.unstyled-list {
  padding: 0;
  list-style: none;
}

.card {
  padding: var(--space-lg);
  border: 1px solid var(--color-outline-variant);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  &:has(> table) {
    position: relative;
    padding-block: var(--space-xs);
    overflow-x: auto;
  }
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: var(--space-md);
}

.divided > * + * {
  margin-top: var(--space-md);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-outline-variant);
}

.spaced {
  margin-top: var(--space-lg);
}

.equal-columns {
  table-layout: fixed;

  :is(th, td) {
    vertical-align: top;
  }
}

.muted,
.caption {
  color: var(--color-on-surface-variant);
}

.caption {
  font-size: var(--font-caption);
}

.error-text {
  color: var(--color-error);
  font-size: var(--font-caption);
}

.label,
thead th {
  color: var(--color-on-surface-variant);
  font-size: var(--font-label);
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

[data-tone='neutral'] {
  --tone: var(--color-on-surface-variant);
  --tone-container: var(--color-surface-variant);
}

[data-tone='primary'] {
  --tone: var(--color-primary);
  --tone-container: var(--color-primary-container);
}

[data-tone='success'] {
  --tone: var(--color-success);
  --tone-container: var(--color-success-container);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-container: var(--color-warning-container);
}

[data-tone='error'] {
  --tone: var(--color-error);
  --tone-container: var(--color-error-container);
}
