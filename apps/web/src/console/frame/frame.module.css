.frame {
  display: grid;
  grid-template: 'sidebar alarms' auto 'sidebar page' minmax(0, 1fr) / 14rem minmax(0, 1fr);
  height: 100dvh;
}

.page {
  grid-area: page;
  overflow: auto;
}

.alarms {
  grid-area: alarms;
}

.alarm {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 44px;
  padding: 8px 24px;
  border: 0;
  background: var(--tint);
  color: var(--strong);
  font: 700 0.875rem var(--font);
  text-align: left;
  text-decoration: none;

  &[data-tone='danger'] {
    background: var(--strong);
    color: var(--on-strong);
    font-size: 1rem;
  }

  u {
    margin-left: auto;
    white-space: nowrap;
    cursor: pointer;
  }
}

.sidebar {
  display: flex;
  flex-direction: column;
  grid-area: sidebar;
  gap: 24px;
  padding: 24px 12px 16px;
  border-right: 1px solid var(--border);
  background: var(--card);

  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 4px;
  }
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--control-corner);
  color: var(--quiet);
  font-weight: 700;
  text-decoration: none;

  &:hover {
    background: var(--ground);
  }

  &[aria-current] {
    background: var(--action-tint);
    color: var(--action);
  }
}

.count {
  min-width: 22px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--strong);
  color: var(--on-strong);
  font-size: 0.75rem;
  line-height: 22px;
  text-align: center;
}

/* An agent who is texted about an SOS opens the console on a phone. */
@media (width < 64rem) {
  .frame {
    grid-template: 'sidebar' auto 'alarms' auto 'page' minmax(0, 1fr) / minmax(0, 1fr);
  }

  .sidebar {
    display: grid;
    grid-template-columns: max-content minmax(0, max-content);
    justify-content: space-between;
    gap: 4px;
    padding: 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);

    nav {
      flex-direction: row;
      grid-area: 2 / span 2;
      contain: inline-size;
    }
  }

  .link {
    flex: auto;
    flex-direction: column;
    justify-content: center;
    gap: 0;
    min-width: 44px;
    padding: 6px 0;
    font-size: 0.75rem;
  }

  .count {
    position: absolute;
    top: 0;
    left: 58%;
  }
}
