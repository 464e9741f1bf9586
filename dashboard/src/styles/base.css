* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ol,
ul {
  margin: 0;
}

h1 {
  color: var(--strong);
  font: var(--font-headline);
}

h2 {
  color: var(--strong);
  font: var(--font-title);
}

h3 {
  color: var(--strong);
  font: var(--font-body);
  font-weight: 600;
}

strong {
  color: var(--strong);
  font-weight: 500;
}

a {
  color: var(--primary);
}

svg {
  flex: none;
}

code {
  font: var(--font-detail);
  font-family: ui-monospace, monospace;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.hint {
  color: var(--muted);
  font: var(--font-detail);
}

.error {
  color: var(--danger);
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.spread {
  justify-content: space-between;
}

.actions {
  justify-content: flex-end;
}

/* Fields side by side where there is room. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: var(--space-lg);
}

.padded {
  padding: var(--space-xl);
}

@media (width < 40rem) {
  .padded {
    padding: var(--space-lg);
  }

  .actions,
  .actions > .button {
    flex-grow: 1;
  }
}

@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}
