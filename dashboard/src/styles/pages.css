/* The things that can be done to an employee. */
.choices {
  display: grid;
  margin: calc(-1 * var(--space-md));

  .button {
    justify-content: flex-start;
    gap: var(--space-lg);
    padding: var(--space-md);
    color: var(--strong);
    font: var(--font-body);
    font-weight: 500;
    text-align: left;
  }

  .button.error {
    color: var(--danger);
  }

  .hint {
    display: block;
  }
}

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-lg);
  border: 2px dashed var(--border);
  border-radius: var(--radius-lg);
  color: var(--primary);
  text-align: center;

  &:is(:hover, :focus-within) {
    border-color: var(--primary);
    background: var(--primary-tint);
  }

  /* The browser's own input takes clicks, keys and dropped files. */
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

dl {
  display: grid;
  gap: var(--space-xs) var(--space-xl);
  margin: 0;
  font: var(--font-detail);

  dt {
    color: var(--strong);
    font-weight: 500;
  }

  dd {
    margin: 0 0 var(--space-xs);
    color: var(--muted);
  }

  @media (width >= 40rem) {
    grid-template-columns: 12rem 1fr;
  }
}

.facts dd {
  color: var(--strong);
  font-weight: 500;
  overflow-wrap: anywhere;
}

progress {
  width: 100%;
  accent-color: var(--green);
}
