import type { Ride } from '@homebell/domain';
import { Banner } from '@homebell/ui';
import { useTranslation } from 'react-i18next';

export function FamilyNotes({ ride: { child } }: { ride: Ride }) {
  const { t } = useTranslation();
  if (!child?.notes) return null;
  return (
    <Banner
      tone="neutral"
      icon="note-text-outline"
      title={t('driverRide.notes')}
      message={child.notes}
    />
  );
}
