import { RequestError, useRemovePlace } from '@homebell/client';
import type { Place } from '@homebell/domain';
import { Button, Confirmation } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../common/index.ts';

export function DeletePlace({ place }: { place: Place }) {
  const { t } = useTranslation();
  const remove = useRemovePlace();
  const [isAsking, setIsAsking] = useState(false);
  const confirm = () => remove.mutate(place.id);

  return (
    <>
      <Button
        kind="text"
        tone="neutral"
        icon="trash-can-outline"
        label={t('places.remove.action')}
        onPress={() => setIsAsking(true)}
      />
      <Confirmation
        visible={isAsking}
        title={t('places.remove.title')}
        message={t('places.remove.message')}
        confirmLabel={t('places.remove.action')}
        cancelLabel={t('common.keepIt')}
        busy={remove.isPending}
        disabled={RequestError.isRefusal(remove.error)}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
        onHidden={remove.reset}
      >
        <Problem error={remove.error} onRetry={confirm} />
      </Confirmation>
    </>
  );
}
