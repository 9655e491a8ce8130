import type { AgentAction, TicketMessage } from '@homebell/domain';
import { Stack, Text } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { describeAction } from '../parts/history.tsx';
import { MoreButton, QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import classes from './conversation.module.css';

interface ConversationProps {
  query: UseInfiniteQueryResult<TicketMessage[]>;
  actions: AgentAction[];
}

/** The messages read so far, with the closings that fall among them, oldest first. */
function interleave(messages: TicketMessage[], actions: AgentAction[]) {
  const start = messages.at(-1)?.sentAt ?? '';
  return [
    ...messages.map((message) => ({ ...message, at: message.sentAt })),
    ...actions.filter(({ at }) => at >= start),
  ].sort((one, other) => one.at.localeCompare(other.at));
}

export function Conversation({ query, actions }: ConversationProps) {
  const format = useFormat();
  return (
    <div role="log" aria-label="Messages" tabIndex={0} className={classes.scroller}>
      <QueryView query={query}>
        {(messages) => (
          <Stack>
            <MoreButton query={query} label="Show earlier messages" />
            {interleave(messages, actions).map((entry) =>
              'text' in entry ? (
                <div key={entry.id} data-from={entry.authorRole} className={classes.message}>
                  <p dir="auto" className={classes.bubble}>
                    {entry.text}
                  </p>
                  <Text size="xs" c="dimmed">
                    {entry.authorName} · {format.when(entry.at)}
                  </Text>
                </div>
              ) : (
                <Text key={entry.id} size="xs" fw={700} c="dimmed" ta="center">
                  {describeAction(entry)} · {format.when(entry.at)}
                </Text>
              ),
            )}
          </Stack>
        )}
      </QueryView>
    </div>
  );
}
