dialog {
  width: 36rem;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-xl);
  background: var(--card);
  color: var(--text);
  box-shadow: var(--shadow-lg);
  scroll-padding-block: 6rem;

  &::backdrop {
    background: var(--backdrop);
  }

  > header {
    position: sticky;
    top: 0;
    z-index: 1;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: var(--space-sm) var(--space-md) var(--space-sm) var(--space-xl);
    border-bottom: 1px solid var(--divider);
    background: inherit;
    overflow-wrap: anywhere;
  }

  .actions {
    position: sticky;
    bottom: 0;
    margin-bottom: calc(-1 * var(--space-md));
    padding-block: var(--space-md);
    border-top: 1px solid var(--divider);
    background: var(--card);
    /* Also covers the focus ring of a field that scrolls beneath. */
    box-shadow: 0 3px 0 3px var(--card);
  }

  /* A bottom sheet, as in the app. */
  @media (width < 40rem) {
    width: 100%;
    max-width: none;
    margin-bottom: 0;
    border-width: 1px 0 0;
    border-radius: var(--radius-xl) var(--radius-xl) 0 0;

    > header {
      padding-inline: var(--space-lg) var(--space-xs);
    }
  }
}

body:has(dialog[open]) {
  overflow: hidden;
}

.toasts {
  position: fixed;
  inset: var(--space-lg) var(--space-lg) auto;
  z-index: 3;
  display: flex;
  justify-content: center;
  pointer-events: none;

  p {
    padding: var(--space-md) var(--space-lg);
    border-radius: var(--radius-lg);
    color: var(--on-fill);
    font: var(--font-detail);
    font-weight: 500;
    box-shadow: var(--shadow-lg);
  }
}
