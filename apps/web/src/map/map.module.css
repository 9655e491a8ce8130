.frame {
  position: relative;
  height: 100%;
  background: var(--neutral-tint);
  isolation: isolate;
}

.noMap {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0 48px;
  color: var(--quiet);
  text-align: center;
}

.credit {
  position: absolute;
  bottom: calc(var(--map-covered, 0px) + 4px);
  left: 12px;
  padding: 0 4px;
  border-radius: 4px;
  background: color-mix(in srgb, var(--card) 85%, transparent);
  color: var(--quiet);
  font-size: 0.6875rem;
}

.recentre {
  position: absolute;
  right: 12px;
  bottom: calc(var(--map-covered, 0px) + 12px);
  z-index: 3;
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  background: var(--card);
  box-shadow: var(--floating-shadow);
  color: var(--action);
  cursor: pointer;
}

.pin {
  position: relative;
  width: 14px;
  height: 14px;
  border: 4px solid var(--strong);
  border-radius: 50%;
  background: var(--card);
}

.label {
  position: absolute;
  left: 50%;
  width: max-content;
  padding: 3px 9px;
  border: 1.5px solid var(--strong);
  border-radius: var(--control-corner);
  background: var(--card);
  box-shadow: var(--card-shadow);
  font: 700 0.75rem/1rem var(--font);
  translate: -50%;

  &[data-filled='true'] {
    background: var(--strong);
    color: var(--on-strong);
  }

  &[data-side='above'] {
    bottom: 16px;
  }

  &[data-side='below'] {
    top: 24px;
  }

  &[data-side='left'] {
    top: 50%;
    left: -26px;
    translate: -100% -50%;
  }

  &[data-side='right'] {
    top: 50%;
    left: 32px;
    translate: 0 -50%;
  }
}

.car {
  display: block;
  border-radius: 50%;
  background: color-mix(in srgb, var(--live) 18%, transparent);
}
