import { useChildren } from '@homebell/client';
import { firstName } from '@homebell/domain';
import { useTranslation } from 'react-i18next';

/** A package's child by first name, ready for an `Avatar`. The child may have been deleted. */
export function useRider(childId: string | null | undefined) {
  const { t } = useTranslation();
  const child = useChildren().data?.find(({ id }) => id === childId);
  return {
    name: child ? firstName(child.name) : t('rideParts.someChild'),
    photoUrl: child?.photoUrl,
    colorIndex: child?.colorIndex,
  };
}
