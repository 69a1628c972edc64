.dialog[open] {
  display: flex;
  flex-direction: column;
  width: 42rem;
  max-width: 100%;
  max-height: min(52rem, 92dvh);
  padding: 0;
  border: 1px solid var(--color-outline-variant);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  color: inherit;
  animation: slide-in var(--duration-long) ease-out;

  --dialog-padding: var(--space-xl);

  &::backdrop {
    background: var(--color-backdrop);
  }

  @media (width < 42rem) {
    --dialog-padding: var(--space-lg);

    margin-bottom: 0;
    border-width: 1px 0 0;
    border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  }
}

html:has(.dialog[open]) {
  overflow: hidden;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding: var(--space-md) var(--space-md) 0 var(--dialog-padding);
}

.closeButton {
  display: grid;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-pill);

  &:hover,
  &:active {
    background: var(--color-surface-variant);
  }
}

.content {
  grid-auto-rows: max-content;
  padding: var(--space-xs) var(--dialog-padding) var(--dialog-padding);
  overflow-y: auto;
  outline-offset: -3px;
}

.actions {
  justify-content: flex-end;
  padding: var(--space-lg) var(--dialog-padding);
  border-top: 1px solid var(--color-outline-variant);
}

@keyframes slide-in {
  from {
    translate: 0 var(--space-xl);
  }
}
