.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.facts {
  margin: -8px 0;

  > div {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: baseline;
    gap: 16px;
    padding: 8px 0;
  }

  > div + div {
    border-top: 1px solid var(--border);
  }

  dt {
    color: var(--quiet);
    font-size: 0.875rem;
  }

  dd::first-letter {
    text-transform: uppercase;
  }

  dd {
    margin: 0;
    font-weight: 700;
    text-align: right;
  }

  /* Someone's own words may run long, so they get the whole width. */
  > div:has(q) {
    display: block;

    dd {
      font-weight: inherit;
      text-align: left;
    }
  }
}

.history {
  margin: 0;
  padding: 0;
  list-style: none;

  li {
    position: relative;
    margin-left: 4px;
    padding: 0 0 12px 18px;
  }

  li:last-child {
    padding-bottom: 0;
  }

  li::before {
    position: absolute;
    top: 14px;
    bottom: -8px;
    left: 0;
    border-left: 2px solid var(--border);
    content: '';
  }

  li:last-child::before {
    content: none;
  }

  li::after {
    position: absolute;
    top: 6px;
    left: -4px;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--action);
    content: '';
  }
}
