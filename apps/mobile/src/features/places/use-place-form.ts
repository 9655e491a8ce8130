import { useAddPlace, useEditPlace } from '@homebell/client';
import { type Place, TEXT_RULES } from '@homebell/domain';
import { useToast } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { newId, useAppNavigation, useForm } from '../../common/index.ts';

export interface PlaceFormSubject {
  /** The place to edit. Without one, the form adds a place. */
  place?: Place;
  saved: Place[];
  /** The id under which a picker expects the new place, and the name that it suggests. */
  givenId?: string;
  givenLabel?: string;
}

export function usePlaceForm({ place, saved, givenId, givenLabel }: PlaceFormSubject) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const add = useAddPlace();
  const edit = useEditPlace();
  const knownId = place?.id ?? givenId;
  const isSaved = (entry: { id?: string }) => saved.some(({ id }) => id === entry.id);

  return useForm({
    initialValues: {
      id: knownId ?? newId(),
      label: place?.label ?? givenLabel ?? '',
      addressText: place?.addressText ?? '',
      point: place ? { lat: place.lat, lng: place.lng } : null,
    },
    textRules: { label: TEXT_RULES.placeLabel, addressText: TEXT_RULES.address },
    draftKey: knownId ? undefined : 'place',
    isDraftSpent: isSaved,
    async onSubmit({ point, ...words }) {
      if (!point) return;
      await (isSaved(words) ? edit : add).mutateAsync({ ...words, lat: point.lat, lng: point.lng });
      toast(t('places.form.saved'));
      navigation.goBack();
    },
  });
}
