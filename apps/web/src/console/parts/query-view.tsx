import { RequestError } from '@homebell/client';
import { Button, Paper, Stack } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCloudAlertOutline, mdiMagnifyClose } from '@mdi/js';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner, StateMessage } from '../../common/parts.tsx';

interface Readable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: Readable<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's skeleton, failure or content. What was read stays through an outage, but not a refusal. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (data !== undefined && !RequestError.isRefusal(error)) return children(data);
  if (error) return <LoadFailure query={query} />;
  return (
    <Stack role="status" aria-label="Loading" gap="sm">
      {[1, 0.7, 0.4].map((opacity) => (
        <Paper key={opacity} h={72} bg="var(--border)" shadow="none" opacity={opacity} />
      ))}
    </Stack>
  );
}

export function LoadFailure({ query }: { query: Readable<unknown> }) {
  const message = query.error?.message ?? '';
  if (RequestError.hasCode(query.error, 'notFound')) {
    return (
      <StateMessage icon={mdiMagnifyClose} tone="neutral" title="Nothing here" message={message} />
    );
  }
  return (
    <StateMessage
      icon={mdiCloudAlertOutline}
      tone="danger"
      title="That didn't load"
      message={message}
    >
      <Button variant="light" onClick={() => void query.refetch()}>
        Retry
      </Button>
    </StateMessage>
  );
}

/** Reads a list's next page, if it has one. */
export function MoreButton({ query, label }: { query: UseInfiniteQueryResult; label: string }) {
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <Problem error={query.error} />}
      <Button
        variant="light"
        flex="none"
        loading={query.isFetchingNextPage}
        onClick={() => void query.fetchNextPage()}
      >
        {label}
      </Button>
    </>
  );
}

/** Why an action failed. It goes next to the button that took it. */
export function Problem({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <Banner tone="danger" icon={mdiAlertCircleOutline}>
      {error.message}
    </Banner>
  );
}
