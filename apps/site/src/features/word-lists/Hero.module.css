.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-xl);
  padding: var(--space-lg) var(--space-xxl);
  border-radius: var(--radius-sheet);
  background: var(--color-primary-container);

  h1 {
    font-size: var(--font-prompt);
  }

  p {
    max-width: 26rem;
  }
}

.illustration {
  width: 17rem;
}

.wordCard {
  fill: var(--color-surface);

  text {
    fill: var(--color-on-surface);
    font-size: 30px;
    font-weight: 800;
    text-anchor: middle;
  }
}

.tallyCard {
  fill: var(--color-warning-container);

  path {
    stroke: var(--color-warning);
    stroke-linecap: round;
    stroke-width: 6;
  }
}

@media (width < 42rem) {
  .hero {
    padding: var(--space-xl);

    h1 {
      font-size: var(--font-title);
    }
  }

  .illustration {
    display: none;
  }
}
