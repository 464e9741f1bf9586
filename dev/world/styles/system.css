.cover,
.shade,
.phone-settings {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-sm);
  overflow-y: auto;
  color: var(--strong);
}

.cover {
  justify-content: space-between;
  background: linear-gradient(160deg, var(--primary-tint), var(--page) 60%, var(--info-tint));
  text-align: center;

  &.centred {
    align-items: center;
    justify-content: center;
  }
}

.shade {
  background: color-mix(in srgb, var(--page) 78%, transparent);
  text-align: center;
  backdrop-filter: blur(6px);
}

:is(.cover, .shade) > p {
  padding: var(--space-xl);
  color: var(--text);
  font: var(--font-detail);
}

.heads-up {
  position: absolute;
  inset: var(--space-sm) var(--space-sm) auto;
  display: grid;
  gap: var(--space-sm);
}

.clock {
  display: grid;
  gap: var(--space-md);
  padding-top: var(--space-huge);

  time {
    font-size: 4rem;
    font-weight: 300;
    line-height: 1;
  }
}

.launcher {
  align-self: center;

  .wordmark {
    flex-direction: column;
    gap: var(--space-sm);
    font: var(--font-detail);

    svg {
      width: 4rem;
      height: 4rem;
    }
  }
}

.full-screen-call {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-sm);
  padding-top: var(--space-xxl);

  h3 {
    font: var(--font-headline);
  }

  p {
    flex: 1;
    color: var(--text);
  }
}

.portrait {
  display: grid;
  place-items: center;
  align-self: center;
  width: 5.5rem;
  height: 5.5rem;
  border-radius: var(--radius-full);
  background: var(--fill-primary);
  font: var(--font-display);
}

.round-buttons {
  display: flex;
  justify-content: space-evenly;
  padding-bottom: var(--space-sm);

  button {
    display: grid;
    justify-items: center;
    gap: var(--space-xs);
    min-width: 5.5rem;
    font: var(--font-detail);
  }

  svg {
    box-sizing: content-box;
    padding: 1.15rem;
    border-radius: var(--radius-full);
    background: var(--muted-fill);
    overflow: visible;
  }

  .primary svg {
    background: var(--fill-primary);
  }

  .danger svg {
    background: var(--fill-danger);
  }

  .lit svg {
    background: var(--strong);
    color: var(--page);
  }
}

.phone-settings {
  padding: var(--space-xs) var(--space-md) var(--space-lg);
  background: var(--page);

  h4 {
    margin: var(--space-sm) 0 0;
    color: var(--muted);
    font: var(--font-detail);
    font-weight: 600;
  }

  .card {
    padding: var(--space-xs) var(--space-md);
  }
}
