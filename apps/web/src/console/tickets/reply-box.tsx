import { useReplyToTicket } from '@homebell/client';
import { CHAT_TEXT_RULE, type ChatInput } from '@homebell/domain';
import { Button, Group, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { create } from 'zustand';
import { obeying } from '../parts/field-rules.ts';
import { useToken } from '../session/session.ts';

/** By ticket, so that a half-written reply is still there after an SOS has called the agent away. */
const useDrafts = create<Record<string, ChatInput | undefined>>(() => ({}));
useToken.subscribe(() => useDrafts.setState({}, true));

export function ReplyBox({ ticketId }: { ticketId: string }) {
  const reply = useReplyToTicket(ticketId);
  const draft = useDrafts((drafts) => drafts[ticketId]);
  const keep = (next?: ChatInput) => useDrafts.setState({ [ticketId]: next });
  const isBlank = !draft?.text.trim();
  const problem = draft && !isBlank ? obeying(CHAT_TEXT_RULE)(draft.text) : null;
  const canSend = !isBlank && !problem;

  function send() {
    if (!draft || !canSend || reply.isPending) return;
    reply.mutate(draft, { onSuccess: () => keep(undefined) });
  }

  return (
    <Group p="md" gap="sm" align="start" wrap="nowrap">
      <Textarea
        aria-label="Your reply"
        placeholder="Write a reply"
        flex={1}
        minRows={2}
        maxRows={6}
        value={draft?.text ?? ''}
        readOnly={reply.isPending}
        error={problem ?? reply.error?.message}
        // The same words keep their id, so sending them again after a lost answer is harmless.
        onChange={({ target }) => keep({ id: crypto.randomUUID(), text: target.value })}
        onKeyDown={getHotkeyHandler([['mod+Enter', send]])}
      />
      <Button disabled={!canSend} loading={reply.isPending} onClick={send}>
        Send
      </Button>
    </Group>
  );
}
