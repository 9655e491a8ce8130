import { useChatMessages } from '@homebell/client';
import type { ChatMessage } from '@homebell/domain';
import { Banner, Screen, ScreenList } from '@homebell/ui';
import type { ReactNode } from 'react';
import { Problem, QueryView, useUser } from '../../common/index.ts';
import { SentBubble, UnsentBubble } from './bubbles.tsx';
import { type UnsentMessage, useChatOutbox } from './chat-outbox.ts';
import { Composer } from './composer.tsx';
import { useReportSeen } from './use-report-seen.ts';

interface ConversationProps {
  /** Both are null for the chat with support. */
  rideId: string | null;
  driverId: string | null;
  empty: ReactNode;
  /** Why nothing can be written. It takes the composer's place. */
  closedNote?: string;
}

export function Conversation({ rideId, driverId, empty, closedNote }: ConversationProps) {
  const user = useUser();
  const { history, connection, messages } = useChatMessages(rideId, driverId);
  useReportSeen(messages.find(({ authorId }) => authorId !== user.id)?.id);

  const unsent = useChatOutbox((outbox) => outbox.unsent)
    .filter((each) => each.rideId === rideId && !messages.some(({ id }) => id === each.id))
    .reverse();
  const rows = [...unsent, ...messages];
  const footer = closedNote ? (
    <Banner tone="neutral" message={closedNote} />
  ) : (
    <Composer rideId={rideId} />
  );
  const readEarlier = () => {
    if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
  };
  const historyProblem = history.isLoadingError ? (
    <Problem error={history.error} onRetry={() => void history.refetch()} />
  ) : (
    <Problem error={history.isFetchNextPageError ? history.error : null} onRetry={readEarlier} />
  );

  return (
    <Screen scroll={rows.length === 0} footer={footer}>
      {rows.length === 0 ? (
        <QueryView query={history}>{() => empty}</QueryView>
      ) : (
        <ScreenList<ChatMessage | UnsentMessage>
          inverted
          data={rows}
          onEndReached={history.isFetchNextPageError ? undefined : readEarlier}
          ListFooterComponent={historyProblem}
          renderItem={({ item, index }) =>
            'sentAt' in item ? (
              <SentBubble message={item} earlier={messages[index - unsent.length + 1]} />
            ) : (
              <UnsentBubble
                message={item}
                isConnected={connection === 'open'}
                canRetry={!closedNote}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
