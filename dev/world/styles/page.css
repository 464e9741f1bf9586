[hidden] {
  display: none !important;
}

:where(.world button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.world {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  min-height: 40rem;
}

.world-header {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-xs) var(--space-lg);
  border-bottom: 1px solid var(--border);
  background: var(--card);

  h1 {
    flex: 1;
    padding-left: var(--space-lg);
    border-left: 1px solid var(--border);
    color: var(--muted);
    font: var(--font-body);
  }
}

.desk {
  display: flex;
  flex: 1;
  min-height: 0;
}

.handsets {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: var(--space-xl);
  padding: 0 var(--space-lg);
  overflow-x: auto;
}

.picker {
  display: flex;
  flex: 0 1 24rem;
  flex-direction: column;
  gap: var(--space-sm);
  min-width: 15rem;
  max-height: 85%;
  padding: var(--space-xl);

  &.vacant {
    flex-basis: 19rem;
    border: 1px dashed var(--muted);
    border-radius: var(--radius-xl);
  }
}

.picker-list {
  margin: var(--space-sm) calc(-1 * var(--space-md)) 0;
  padding: var(--space-xs);
  overflow-y: auto;

  button {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    width: 100%;
    padding: var(--space-sm);
    border-radius: var(--radius-lg);

    &:hover {
      background: var(--primary-tint);
    }
  }
}

.outside {
  display: flex;
  flex: 0 0 clamp(22rem, 27vw, 28rem);
  flex-direction: column;
  border-left: 1px solid var(--border);
}

.outside-tabs {
  display: flex;
  border-bottom: 1px solid var(--border);
  background: var(--card);

  button {
    flex: 1;
    min-height: var(--touch);
    color: var(--muted);
    font: var(--font-detail);
    font-weight: 600;

    &[aria-pressed='true'] {
      box-shadow: inset 0 -2px var(--primary);
      color: var(--primary);
    }
  }
}

.outside-cards {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md);
  overflow-y: auto;

  .padded {
    padding: var(--space-lg);
  }

  .stack {
    gap: var(--space-md);
  }

  .card-header {
    padding-bottom: var(--space-md);
  }
}

.outside-call {
  padding: var(--space-lg);
  border-radius: var(--radius-lg);
  background: var(--info-tint);
  font: var(--font-detail);
  text-align: center;

  &[data-state='connected'] {
    background: var(--primary-tint);
  }

  &[data-state='held'] {
    background: var(--warning-tint);
  }
}
