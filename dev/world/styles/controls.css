.lines {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  text-align: left;
}

.switch-row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--touch);
  padding: var(--space-xs) 0;
  font: var(--font-detail);

  input {
    flex: none;
    width: 2.5rem;
    height: 1.5rem;
    margin: 0;
    border-radius: var(--radius-full);
    background: radial-gradient(circle, var(--on-fill) 0.53rem, transparent 0.58rem) left / 1.5rem
      no-repeat var(--fill-neutral);
    cursor: pointer;
    transition: background 0.15s;
    appearance: none;

    &:checked {
      background-color: var(--fill-primary);
      background-position: right;
    }
  }
}

.meter {
  display: block;
  height: 6px;
  overflow: hidden;
  border-radius: var(--radius-full);
  background: var(--border);

  span {
    display: block;
    height: 100%;
    background: var(--green);
    transition: width 0.1s linear;
  }
}

.readings {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  margin: 0;
  color: var(--muted);
  font: var(--font-detail);

  dd {
    margin: 0;
    color: var(--strong);
    overflow-wrap: anywhere;
  }
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
  padding: var(--space-sm) 0;

  .button {
    grid-column: span 2;
  }
}

.notice {
  display: grid;
  flex: none;
  gap: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--border);
  border-radius: var(--radius-xl);
  background: var(--card);
  box-shadow: var(--shadow-lg);
  color: var(--text);
}

.notice-body {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
}

.notice-buttons {
  display: flex;
  gap: var(--space-sm);

  .button {
    flex: auto;
    padding-inline: var(--space-sm);
  }
}
