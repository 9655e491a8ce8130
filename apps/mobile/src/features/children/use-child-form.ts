import { useAddChild, useEditChild, useRemoveChildPhoto, useSetChildPhoto } from '@homebell/client';
import { checkBirthDate, type Child, firstName, TEXT_RULES } from '@homebell/domain';
import { useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, useAppNavigation, useForm, useToday } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { PickedFile } from '../../device/device.types.ts';

export interface ChildFormSubject {
  /** The child to edit. Without one, the form adds a child. */
  child?: Child;
  family: Child[];
  /** The id under which a picker expects the new child. */
  givenId?: string;
}

export function useChildForm({ child, family, givenId }: ChildFormSubject) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const today = useToday();
  const add = useAddChild();
  const edit = useEditChild();
  const { savePhoto, ...photo } = usePhotoChange(child);
  const knownId = child?.id ?? givenId;

  const form = useForm({
    initialValues: {
      id: knownId ?? newId(),
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? null,
      schoolPlaceId: child?.schoolPlaceId ?? null,
      notes: child?.notes ?? '',
    },
    textRules: { name: TEXT_RULES.personName, notes: TEXT_RULES.childNotes },
    validate: ({ birthDate }) => ({
      birthDate: birthDate
        ? checkBirthDate(birthDate, today)?.message
        : t('children.form.birthDateMissing'),
    }),
    draftKey: knownId ? undefined : 'child',
    isDraftSpent: (draft) => family.some(({ id }) => id === draft.id),
    async onSubmit({ birthDate, ...details }) {
      if (!birthDate) return;
      const saved = await (child ? edit : add).mutateAsync({ ...details, birthDate });
      await savePhoto(saved);
      toast(t('children.form.saved', { name: firstName(saved.name) }));
      navigation.goBack();
    },
  });

  return { form, photo };
}

/** Kept out of the draft, since the system may delete a picked file once the app closes. */
function usePhotoChange(child?: Child) {
  const { files } = useDevice();
  const upload = useSetChildPhoto();
  const remove = useRemoveChildPhoto();
  const [change, setChange] = useState<{ to: PickedFile | null }>();

  async function savePhoto({ id, photoUrl }: Child) {
    if (change?.to)
      await upload.mutateAsync({ id, form: await files.toForm({ photo: change.to }) });
    else if (change && photoUrl) await remove.mutateAsync(id);
  }

  return {
    url: change ? change.to?.uri : child?.photoUrl,
    isChanged: change !== undefined,
    onChange: (to: PickedFile | null) => setChange({ to }),
    savePhoto,
  };
}
