.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-lg);
  background: var(--card);
  box-shadow: var(--shadow-sm);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding-bottom: var(--space-lg);
  border-bottom: 1px solid var(--divider);

  h2 {
    flex: 1 1 8rem;
    min-width: 0;
  }

  > p {
    width: 100%;
  }
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: var(--radius-full);
  color: var(--on-fill);
  font: var(--font-detail);
  font-weight: 600;
}

.person {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  overflow-wrap: anywhere;
}

.badge {
  display: inline-block;
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-md);
  color: var(--on-fill);
  font: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm) var(--space-md);
  padding: var(--space-md);
  border-radius: var(--radius-lg);
  font: var(--font-detail);

  p {
    flex: 1 1 11rem;
    min-width: 0;
  }
}

.empty {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  max-width: 28rem;
  margin: auto;
  padding: var(--space-huge) var(--space-lg);
  text-align: center;

  > svg {
    box-sizing: content-box;
    margin-bottom: var(--space-sm);
    padding: var(--space-xl);
    border-radius: var(--radius-full);
    background: var(--muted-fill);
    color: var(--muted);
    overflow: visible;
  }

  > p {
    margin-bottom: var(--space-sm);
  }
}

.skeleton span {
  height: var(--space-xl);
  border-radius: var(--radius-md);
  background: var(--muted-fill);
  animation: pulse 0.8s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
