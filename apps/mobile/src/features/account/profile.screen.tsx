import { useEditProfile } from '@homebell/client';
import { formatPhone, TEXT_RULES } from '@homebell/domain';
import { ListRow, RowGroup, Screen, TextField, useToast } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import {
  LeaveGuard,
  type ScreenProps,
  SubmitButton,
  useForm,
  useUser,
} from '../../common/index.ts';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useUser();
  const editProfile = useEditProfile();

  const form = useForm({
    initialValues: { name: user.name },
    textRules: { name: TEXT_RULES.personName },
    async onSubmit(values) {
      await editProfile.mutateAsync(values);
      toast(t('account.profile.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <TextField
        {...form.field('name')}
        label={t('account.profile.name')}
        hint={t(`account.profile.${user.role}Hint`)}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <RowGroup>
        <ListRow
          icon="cellphone"
          tone="neutral"
          title={formatPhone(user.phone)}
          subtitle={t('account.profile.phone')}
        />
      </RowGroup>
      <LeaveGuard form={form} />
    </Screen>
  );
}
