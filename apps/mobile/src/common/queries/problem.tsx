import { RequestError } from '@homebell/client';
import { Banner } from '@homebell/ui';
import { useTranslation } from 'react-i18next';

export function useErrorMessage(error: unknown): string {
  const { t } = useTranslation();
  return error instanceof RequestError ? error.message : t('common.unexpected');
}

interface ProblemProps {
  /** Nothing is drawn while this is null. */
  error: unknown;
  /** Offered only when trying again could help. */
  onRetry?: () => void;
}

/** Why a request failed. It goes next to the button that sent it. */
export function Problem({ error, onRetry }: ProblemProps) {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  if (!error) return null;
  const retry = onRetry && { label: t('common.retry'), onPress: onRetry };
  return (
    <Banner
      tone="danger"
      message={message}
      action={RequestError.isRefusal(error) ? undefined : retry}
    />
  );
}
