.customer-panel {
  display: grid;
  flex: 1;
  grid-template: auto max(26rem, 100dvh - 14rem) / minmax(0, 1fr);
  gap: 12px;
  color: var(--text);
  font-size: 14px;

  [hidden] {
    display: none !important;
  }
  button {
    min-height: 44px;
    padding: 0 16px;
    border: 0;
    border-radius: 6px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
  [aria-pressed='true'],
  form button {
    background: var(--channel);
    color: var(--on-fill);
  }
  iframe,
  .customer-thread {
    contain: size;
    width: 100%;
    height: 100%;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 8px;
  }
  .customer-tabs {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    padding: 2px;
    border-radius: 8px;
    background: var(--muted-fill);
  }
  .customer-thread {
    display: grid;
    grid-template-rows: minmax(0, 1fr) auto;
  }
  .customer-log {
    display: flex;
    flex-direction: column-reverse;
    gap: 8px;
    padding: 12px;
    overflow-y: auto;
    background: var(--page);
  }
  small {
    grid-column: 1 / -1;
    margin-bottom: auto;
    color: var(--muted);
    text-align: center;
  }
  .customer-message {
    display: grid;
    align-self: start;
    justify-items: start;
    gap: 2px;
    max-width: 80%;
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--card);
    overflow-wrap: anywhere;
    white-space: pre-wrap;
    &[data-own='true'] {
      align-self: end;
      background: var(--channel);
      color: var(--on-fill);
    }
    a {
      color: inherit;
    }
    strong {
      color: inherit;
      font-weight: 600;
    }
    q {
      font-style: italic;
    }
    button {
      margin: -8px 0;
      padding: 0;
      color: var(--muted);
    }
  }
  form {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 8px;
    padding: 8px;
    background: var(--card);
  }
  input {
    min-width: 0;
    color: inherit;
    font: inherit;
  }
  input:not([type='file']) {
    grid-column: 1 / -1;
    min-height: 44px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--input);
  }
  ::file-selector-button {
    min-height: 44px;
    margin-right: 8px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 6px;
    background: none;
    color: inherit;
    font: inherit;
  }
}
