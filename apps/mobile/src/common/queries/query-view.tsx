import { RequestError } from '@homebell/client';
import { Button, Screen, SkeletonCards, StateMessage } from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from './problem.tsx';

export interface Readable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: Readable<Data>;
  skeleton?: ReactNode;
  /** Shown when the data is an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's four states. What was read before stays through an outage, but not a refusal. */
export function QueryView<Data>({ query, skeleton, empty, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error } = query;

  if (error && (data === undefined || RequestError.isRefusal(error))) {
    return <LoadFailure error={error} onRetry={() => void query.refetch()} />;
  }
  if (data === undefined) return skeleton ?? <SkeletonCards label={t('common.loading')} />;
  if (empty && Array.isArray(data) && data.length === 0) return empty;
  return children(data);
}

/** For a screen that has nothing to show without its data. `children` draws the whole screen. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
}: Omit<QueryViewProps<Data>, 'empty'>) {
  if (query.data !== undefined && !RequestError.isRefusal(query.error)) return children(query.data);
  return (
    <Screen>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  return (
    <StateMessage
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
    >
      <Button kind="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  );
}
