.layout {
  --content-width: 62rem;
  --gutter: max(var(--space-lg), 3vw, (100% - var(--content-width)) / 2);

  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-sm) var(--gutter);
  border-bottom: 1px solid var(--color-outline-variant);
  background: var(--color-surface);

  a {
    display: flex;
    align-items: center;
    min-height: 2.75rem;
    text-decoration: none;
  }
}

.brand {
  gap: var(--space-md);
  border-radius: var(--radius-tile);
  color: inherit;
  font-size: var(--font-heading);
}

.navigation {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;

  a {
    padding-inline: var(--space-lg);
    border-radius: var(--radius-pill);
    color: var(--color-on-surface-variant);
  }

  a:hover {
    color: var(--color-primary);
  }

  a[aria-current] {
    background: var(--color-primary-container);
    color: var(--color-primary);
  }
}

.main {
  flex: 1;
  padding: var(--space-xxl) var(--gutter);
}

.footer {
  padding: var(--space-xl) var(--gutter);
  text-align: center;
}

@media (width < 42rem) {
  .header {
    padding-bottom: 0;
  }

  .navigation {
    flex-basis: calc(100% + var(--space-lg));
    margin-inline: calc(-1 * var(--space-sm));
    font-size: var(--font-caption);

    a {
      flex: auto;
      justify-content: center;
      padding-inline: var(--space-xs);
      border-radius: 0;
    }

    a[aria-current] {
      background: none;
      box-shadow: inset 0 -3px var(--color-primary);
    }
  }

  .main {
    padding-block: var(--space-xl);
  }
}
