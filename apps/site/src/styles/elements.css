*,
::before,
::after {
  box-sizing: border-box;
}

html {
  color-scheme: light dark;
  scroll-padding-top: var(--space-lg);
  -webkit-text-size-adjust: 100%;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-on-surface);
  font:
    600 var(--font-body) / 1.45 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}

h1,
h2,
h3,
strong {
  font-weight: 800;
}

h1 {
  font-size: var(--font-title);
  line-height: 1.25;
}

h2 {
  font-size: var(--font-heading);
  line-height: 1.3;
}

h3 {
  font-size: var(--font-card-title);
  line-height: 1.3;
}

ul,
ol {
  padding-inline-start: var(--space-xl);
}

a {
  color: var(--color-primary);
  font-weight: 800;
  text-underline-offset: 0.15em;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

del {
  color: var(--color-error);
}

ins {
  padding-inline: 0.15em;
  border-radius: var(--space-xs);
  background: var(--color-success);
  color: var(--color-surface);
  text-decoration: none;
}

svg {
  flex: none;
}

table {
  width: 100%;
  border-collapse: collapse;
}

tbody tr {
  border-top: 1px solid var(--color-outline-variant);
}

th,
td {
  padding: var(--space-md) var(--space-sm);
  font-weight: inherit;
  text-align: left;

  &:first-child {
    padding-left: 0;
  }

  &:last-child {
    padding-right: 0;
  }
}

:focus-visible {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
