.page {
  display: grid;
  grid-template-columns: clamp(23rem, 32%, 26rem) minmax(0, 1fr);
  height: 100%;
}

.queue,
.detail {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-y: auto;
}

.queue {
  border-right: 1px solid var(--border);
}

.counts {
  display: grid;
  grid-auto-columns: minmax(min-content, 1fr);
  grid-auto-flow: column;
  gap: 8px;
}

.count,
.row {
  border: 2px solid transparent;
  border-radius: var(--card-corner);
  background: var(--card);
  box-shadow: var(--card-shadow);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--border);
  }
}

.count {
  display: grid;
  grid-template-rows: 2.25rem auto;
  place-items: center;
  padding: 6px 2px 8px;
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;

  b {
    color: var(--strong);
    font-size: 1.75rem;
    font-weight: 800;
  }

  &[aria-current='true'] {
    border-color: var(--strong);
    background: var(--tint);
    box-shadow: none;
    color: var(--strong);
  }
}

.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;

  &[aria-current] {
    border-color: var(--action);
  }
}

.back {
  display: none;
  flex: none;
  align-self: start;
  margin: -8px -12px;
}

/* There is room for the queue or for the detail, but not both. */
@media (width < 64rem) {
  .page {
    grid-template-columns: minmax(0, 1fr);
  }

  .queue,
  .detail {
    padding: 16px;
  }

  .page[data-has-detail='true'] .queue,
  .page[data-has-detail='false'] .detail {
    display: none;
  }

  .back {
    display: block;
  }
}
