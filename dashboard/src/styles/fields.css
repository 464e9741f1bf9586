.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}

.label {
  font: var(--font-detail);
  font-weight: 500;
}

.input-box {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--border);
  border-radius: var(--radius-lg);
  background: var(--input);
  color: var(--muted);

  &:has(:is(input, select, textarea):focus-visible) {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
  }

  &:has(:is(input, select, textarea)[aria-invalid='true']) {
    border-color: var(--danger);
    outline-color: var(--danger);
  }

  :is(input, select, textarea) {
    flex: 1;
    width: 100%;
    min-width: 0;
    min-height: var(--touch);
    padding: var(--space-sm) var(--space-md);
    border: 0;
    border-radius: inherit;
    outline: 0;
    background: none;
    color: var(--strong);
    font: var(--font-body);
    text-overflow: ellipsis;
  }

  ::placeholder {
    color: var(--muted);
  }

  textarea {
    resize: vertical;
  }

  select {
    padding-right: var(--space-xxl);
    appearance: none;
    cursor: pointer;
  }

  option {
    background: var(--input);
  }

  > svg:first-child {
    margin-left: var(--space-md);
  }

  .suffix {
    max-width: 60%;
    font: var(--font-detail);
    padding-right: var(--space-md);
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .chevron {
    position: absolute;
    right: var(--space-md);
    pointer-events: none;
  }
}

.copy-box {
  display: flex;
  align-items: flex-start;
  border-radius: var(--radius-lg);
  background: var(--muted-fill);

  code {
    flex: 1;
    padding: var(--space-md) 0 var(--space-md) var(--space-md);
    color: var(--strong);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
    user-select: all;
  }
}
