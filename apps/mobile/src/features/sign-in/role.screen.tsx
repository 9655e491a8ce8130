import { useSignUp } from '@homebell/client';
import { SIGN_UP_ROLES, TEXT_RULES } from '@homebell/domain';
import { Button, ChoiceRow, Field, RowGroup, Screen, TextField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { type AppRole, Problem, SubmitButton, useForm, useSignOut } from '../../common/index.ts';

const ROLE_ICONS = { parent: 'human-male-child', driver: 'steering' } as const;

export function RoleScreen() {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const signOut = useSignOut();

  const form = useForm<{ role: AppRole | null; name: string }>({
    initialValues: { role: null, name: '' },
    textRules: { name: TEXT_RULES.personName },
    validate: ({ role }) => ({ role: !role && t('signIn.role.missing') }),
    onSubmit: ({ role, name }) => role && signUp.mutateAsync({ role, name }),
  });
  const roleField = form.field('role');

  return (
    <Screen
      title={t('signIn.role.title')}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <Field
        label={t('signIn.role.question')}
        hint={t('signIn.role.fixed')}
        error={roleField.error}
      >
        <RowGroup>
          {SIGN_UP_ROLES.map((role) => (
            <ChoiceRow
              key={role}
              icon={ROLE_ICONS[role]}
              title={t(`signIn.role.${role}`)}
              subtitle={t(`signIn.role.${role}Detail`)}
              selected={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
      <TextField
        {...form.field('name')}
        label={t('signIn.role.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Problem error={signOut.error} />
      <Button
        kind="text"
        label={t('signIn.role.otherNumber')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </Screen>
  );
}
