.wordmark {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  color: var(--strong);
  font: var(--font-title);

  svg {
    width: 1.7em;
    color: var(--on-fill);
  }
}

/* Sign-in, and the wait that follows it. */
.doorway {
  justify-content: center;
  max-width: 27rem;
  min-height: 100dvh;
  margin: auto;
  padding: var(--space-lg);

  .wordmark {
    justify-content: center;
    font: var(--font-display);
  }

  h1 {
    color: var(--muted);
    font: var(--font-body);
  }

  .card > :is(h1, p) {
    text-align: center;
  }

  .actions > .button {
    flex: 1;
  }

  .appearance {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
  }
}

.appearance .input-box {
  border: 0;
  background: none;

  select {
    color: var(--text);
    font: var(--font-detail);
  }
}

.shell > main {
  flex: 1;
  min-width: 0;
  max-width: 84rem;
  margin-inline: auto;
  padding: var(--space-lg) var(--space-md) var(--space-xxl);
}

.page:not(.wide) {
  max-width: 60rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-xl);

  > :first-child {
    flex: 1 1 16rem;
  }
}

.sidebar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  max-height: 100dvh;
  overflow-y: auto;
  background: var(--card);
  box-shadow: 0 0 0 1px var(--border);

  .brand,
  .me {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  .brand {
    padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-md);
  }

  .drawer {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--space-sm);
    padding: var(--space-md);
  }

  .company {
    padding-inline: var(--space-md);
    color: var(--muted);
    font: var(--font-detail);
  }

  nav {
    flex: 1;
  }

  a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--touch);
    padding-inline: var(--space-md);
    border-radius: var(--radius-lg);
    color: inherit;
    text-decoration: none;

    &:is(:hover, :active) {
      background: var(--muted-fill);
    }

    &[aria-current] {
      background: var(--primary-tint);
      color: var(--primary);
      font-weight: 600;
    }
  }

  .me {
    padding: var(--space-md) 0 0 var(--space-xs);
    border-top: 1px solid var(--divider);
    font: var(--font-detail);

    .hint {
      font: var(--font-caption);
    }
  }
}

@media (width < 60rem) {
  .sidebar[data-open='false'] .drawer {
    display: none;
  }
}

@media (width >= 60rem) {
  .shell {
    display: flex;

    > main {
      padding: var(--space-xl) var(--space-xxl) var(--space-huge);
    }
  }

  .sidebar {
    width: 16rem;
    height: 100dvh;

    .brand {
      padding: var(--space-xl) var(--space-xl) var(--space-sm);

      button {
        display: none;
      }
    }
  }
}
