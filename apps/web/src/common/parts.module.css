.icon {
  flex: none;
  fill: currentColor;
}

.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 30%;
  background: var(--tint);
  color: var(--strong);
}

.avatar {
  border-radius: 50%;
  font-weight: 800;
  object-fit: cover;
}

.plate {
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--bell);
  color: var(--on-bell);
  font-size: 0.875rem;
  font-weight: 800;
  letter-spacing: 0.05em;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--control-corner);
  background: var(--tint);
  color: var(--strong);
  font-size: 0.875rem;
  line-height: 1.25rem;
  overflow-wrap: anywhere;
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  max-width: 22rem;
  margin: auto;
  padding: 32px 16px;
  text-align: center;

  h1,
  h2 {
    margin: 0;
    font-size: 1.25rem;
  }

  p {
    margin: -12px 0 0;
    color: var(--quiet);
  }
}
