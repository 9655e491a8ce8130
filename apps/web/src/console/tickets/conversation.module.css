.chat {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 22rem;
}

/* Reversed, so that it starts at the newest message and stays there as more arrive. */
.scroller {
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;

  &:not(:last-child) {
    border-bottom: 1px solid var(--border);
  }
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 2px;
}

.bubble {
  max-width: min(34rem, 85%);
  margin: 0;
  padding: 10px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--neutral-tint);
  text-align: start;
  white-space: pre-wrap;
}

.message[data-from='agent'] {
  align-items: end;
  text-align: end;

  .bubble {
    border-radius: 16px 16px 4px;
    background: var(--action);
    color: var(--on-strong);
  }
}
