.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.brand {
  position: absolute;
  top: max(12px, env(safe-area-inset-top));
  left: max(12px, env(safe-area-inset-left));
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 14px 6px 6px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: var(--card-shadow);
  font-weight: 800;
}

.map {
  --map-covered: var(--sheet-corner);
  display: grid;
  flex: 1;
  min-height: 16rem;
  margin-bottom: calc(-1 * var(--map-covered));
  background: var(--neutral-tint);
}

.panel {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px 20px max(20px, env(safe-area-inset-bottom));
  border-radius: var(--sheet-corner) var(--sheet-corner) 0 0;
  background: var(--card);
  box-shadow: var(--floating-shadow);

  h1 {
    margin: 0;
    font-size: 1.25rem;
  }

  p {
    margin: 0;
    color: var(--quiet);
  }
}

.eta {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 12px;

  strong {
    color: var(--live);
    font-size: 2.5rem;
    font-weight: 800;
    line-height: 1.2;
  }
}

.driver {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);

  p {
    font-size: 0.875rem;
  }
}

.nameAndPlate {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  overflow-wrap: anywhere;
}

.rating {
  margin-right: 8px;

  svg {
    margin-right: 2px;
    color: var(--action);
    vertical-align: -3px;
  }
}

.bone {
  border-radius: var(--control-corner);
  background: var(--neutral-tint);
}

.retry {
  min-height: 48px;
  padding: 0 32px;
  border: 0;
  border-radius: var(--control-corner);
  background: var(--action);
  color: var(--on-strong);
  font: 700 1rem var(--font);
  cursor: pointer;
}

@media (min-width: 40rem) {
  .page {
    flex-direction: row-reverse;
  }

  .brand {
    box-shadow: none;
  }

  .map {
    --map-covered: 0px;
  }

  .panel {
    width: 23rem;
    padding-top: 80px;
    padding-left: max(20px, env(safe-area-inset-left));
    border-radius: 0;
  }
}
