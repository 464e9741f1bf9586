.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--touch);
  padding: var(--space-xs) var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-md);
  background: none;
  color: var(--text);
  font: var(--font-detail);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &.primary {
    background: var(--fill-primary);
    color: var(--on-fill);
  }

  &.danger {
    background: var(--fill-danger);
    color: var(--on-fill);
  }

  &.outline {
    border-color: var(--border);
    background: var(--card);
  }

  &.square {
    flex: none;
    width: var(--touch);
    padding: 0;
    color: var(--muted);
  }

  &:is(.primary, .danger):hover {
    filter: brightness(0.9);
  }

  &:is(.outline, .ghost):hover:not(:disabled) {
    background: var(--muted-fill);
  }

  &:active {
    opacity: 0.8;
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }

  &[aria-disabled='true'] {
    cursor: progress;
  }
}

.spin {
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
