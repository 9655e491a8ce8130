import { useChildren } from '@homebell/client';
import { addLocalDays, TEXT_RULES } from '@homebell/domain';
import { Screen, TextField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  DraftNote,
  GoBack,
  LeaveGuard,
  PlacePicker,
  QueryScreen,
  type ScreenProps,
  SubmitButton,
  useToday,
} from '../../common/index.ts';
import { ChildPhotoField } from './child-photo-field.tsx';
import { DeleteChild } from './delete-child.tsx';
import { type ChildFormSubject, useChildForm } from './use-child-form.ts';

/** The date picker opens at a typical age, which saves years of scrolling. */
const TYPICAL_AGE_DAYS = 8 * 365;

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const { childId, newId } = route.params ?? {};
  return (
    <QueryScreen query={useChildren()}>
      {(family) => {
        const child = family.find(({ id }) => id === childId);
        return childId && !child ? (
          <GoBack />
        ) : (
          <ChildForm child={child} family={family} givenId={newId} />
        );
      }}
    </QueryScreen>
  );
}

function ChildForm(props: ChildFormSubject) {
  const { t } = useTranslation();
  const today = useToday();
  const { form, photo } = useChildForm(props);
  const { name, notes } = form.values;

  return (
    <Screen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <DraftNote form={form} />
      <ChildPhotoField {...photo} name={name} colorIndex={props.child?.colorIndex} />
      <TextField
        {...form.field('name')}
        label={t('children.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        {...form.field('birthDate')}
        label={t('children.form.birthDate')}
        pattern="d MMMM yyyy"
        max={today}
        openAt={addLocalDays(today, -TYPICAL_AGE_DAYS)}
      />
      <PlacePicker
        {...form.field('schoolPlaceId')}
        label={t('children.form.school')}
        icon="school-outline"
        onClear={() => form.set({ schoolPlaceId: null })}
      />
      <TextField
        {...form.field('notes')}
        label={t('children.form.notes')}
        placeholder={t('children.form.notesExample')}
        hint={t('children.form.notesUsed', { used: [...notes].length, ...TEXT_RULES.childNotes })}
        multiline
      />
      {props.child && <DeleteChild child={props.child} />}
      <LeaveGuard form={{ ...form, dirty: photo.isChanged || (form.dirty && !form.keepsDraft) }} />
    </Screen>
  );
}
