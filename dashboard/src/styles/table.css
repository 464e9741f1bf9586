.card:has(table) {
  scroll-margin-top: 4rem;
  overflow-x: auto;
  container-type: inline-size;
}

table {
  width: 100%;
  border-collapse: collapse;
  font: var(--font-detail);
  font-variant-numeric: tabular-nums;

  .hint {
    font: var(--font-caption);
  }
}

tr {
  border-bottom: 1px solid var(--divider);
}

td.tools > div {
  display: flex;
  justify-content: flex-end;

  .badge {
    margin: var(--space-sm);
  }
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-bottom: 1px solid var(--divider);

  .input-box {
    flex: 1 1 12rem;
  }

  .input-box:first-child {
    flex: 6 1 16rem;
  }
}

.pager {
  display: flex;
  align-items: center;
  min-height: var(--touch);
  padding: var(--space-xs) var(--space-sm) var(--space-xs) var(--space-lg);

  p {
    flex: 1;
  }
}

.dot {
  display: inline-block;
  width: var(--space-sm);
  height: var(--space-sm);
  margin-right: var(--space-sm);
  border-radius: var(--radius-full);
}

@container (width >= 52rem) {
  th,
  td {
    padding: var(--space-md) 0 var(--space-md) var(--space-lg);
    text-align: left;

    &:last-child {
      padding-right: var(--space-sm);
    }
  }

  th {
    position: relative;
    color: var(--muted);
    font: var(--font-caption);
    font-weight: 600;
  }

  td {
    max-width: 16rem;
  }

  td.lead {
    width: 28%;
  }

  td.tools {
    padding-block: 0;
  }
}

@container (width < 52rem) {
  thead {
    display: none;
  }

  tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: var(--space-xs) 0;
    padding: var(--space-md);
    overflow-wrap: anywhere;
  }

  td {
    padding: 0;
  }

  td.lead {
    grid-area: 1 / 1;
    align-self: center;
    padding-bottom: var(--space-xs);
  }

  td.tools {
    grid-area: 1 / 2;
    margin-right: calc(-1 * var(--space-sm));
  }

  td[data-title] {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: 7rem minmax(0, 1fr);

    &::before {
      color: var(--muted);
      content: attr(data-title);
    }

    &:has(> :empty) {
      display: none;
    }
  }
}
