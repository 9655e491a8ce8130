import { useSendCode, useServiceInfo } from '@homebell/client';
import { TEXT_RULES, toE164 } from '@homebell/domain';
import { BellMark, Column, Screen, Text, TextField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubmitButton, useForm } from '../../common/index.ts';
import type { SignInProps } from './sign-in.types.ts';

export function PhoneScreen({ navigation }: SignInProps<'Phone'>) {
  const { t } = useTranslation();
  const country = useServiceInfo().data?.country;
  const sendCode = useSendCode();
  // Until the area's country is known, the server reads the number for us.
  const readNumber = (typed: string) => (country ? toE164(typed, country) : typed);

  const form = useForm({
    initialValues: { phone: '' },
    textRules: { phone: TEXT_RULES.phone },
    validate: ({ phone }) => ({ phone: !readNumber(phone) && t('signIn.phone.impossible') }),
    async onSubmit(values) {
      const phone = readNumber(values.phone) ?? values.phone;
      await sendCode.mutateAsync({ phone });
      navigation.navigate('Code', { phone });
    },
  });

  return (
    <Screen footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <Column gap="xxl" justify="center" style={styles.page}>
        <Column gap="lg" align="center">
          <BellMark size={88} />
          <Column gap="xs" style={styles.words}>
            <Text variant="title" align="center">
              {t('signIn.phone.title')}
            </Text>
            <Text ink="quiet" align="center">
              {t('signIn.phone.promise')}
            </Text>
          </Column>
        </Column>
        <TextField
          {...form.field('phone')}
          label={t('signIn.phone.label')}
          hint={t('signIn.phone.hint')}
          icon="cellphone"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submit}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  words: { maxWidth: 320 },
});
