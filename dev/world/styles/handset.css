.handset {
  display: grid;
  flex: 0 1 29rem;
  grid-template: var(--touch) minmax(0, 1fr) var(--touch) / minmax(0, 1fr) 4.5rem;
  column-gap: var(--space-sm);
  min-width: 25.75rem;
  height: 100%;
  max-height: 57rem;

  > header {
    display: flex;
    align-items: baseline;
    justify-content: center;
    gap: var(--space-sm);
    padding-top: var(--space-md);
    white-space: nowrap;

    h2 {
      overflow: hidden;
      font: var(--font-body);
      font-weight: 600;
      text-overflow: ellipsis;
    }
  }

  > .button {
    justify-self: center;
  }
}

/* The phone's own body and screens are dark in both themes. */
.bezel,
.status-bar,
.cover,
.shade {
  color-scheme: dark;
}

.glass,
.notice {
  color-scheme: light dark;
}

.bezel {
  display: flex;
  flex-direction: column;
  padding: var(--space-xxs) var(--space-sm) var(--space-sm);
  border-radius: var(--space-xxl);
  background: color-mix(in srgb, var(--page), black);
  box-shadow:
    0 0 0 1px var(--border),
    var(--shadow-lg);
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--space-xxl);
  padding: 0 var(--space-lg);
  color: var(--strong);
  font: var(--font-caption);
  font-weight: 600;

  span {
    flex: 1;
  }
}

.glass {
  position: relative;
  flex: 1;
  overflow: hidden;
  border-radius: var(--radius-xl) var(--radius-xl) var(--space-xl) var(--space-xl);

  > :is(iframe, section, .cover) {
    position: absolute;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.rail {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);

  .card {
    display: grid;
    gap: var(--space-xxs);
    padding: var(--space-xxs);
  }

  button {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: var(--space-xxs);
    height: clamp(var(--touch), 6.8dvh, 3.5rem);
    border-radius: var(--radius-md);
    font: var(--font-caption);

    &:hover:enabled {
      background: var(--muted-fill);
    }

    &[aria-pressed='true']:enabled {
      background: var(--fill-primary);
      color: var(--on-fill);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }
}

.meters {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 0 var(--space-lg);
  color: var(--muted);
  font: var(--font-caption);
  text-align: center;
  white-space: nowrap;

  > div {
    display: grid;
    flex: 1;
    gap: var(--space-xxs);
  }

  .sounding {
    color: var(--primary);
    font-weight: 600;
  }
}
