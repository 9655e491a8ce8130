import { addLocalDays, type Driver } from '@homebell/domain';
import {
  Banner,
  Button,
  Column,
  Confirmation,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DateField, DraftNote, LeaveGuard, Problem, useToday } from '../../common/index.ts';
import { DocumentField } from './document-field.tsx';
import { useDocumentsForm } from './use-documents-form.ts';

const AS_TYPED = { autoComplete: 'off', autoCorrect: false, returnKeyType: 'done' } as const;
const NAME_INPUT = { ...AS_TYPED, autoCapitalize: 'words' } as const;
const CODE_INPUT = { ...AS_TYPED, autoCapitalize: 'characters' } as const;

export function DocumentsForm({ driver, onSent }: { driver: Driver | null; onSent: () => void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverOnboarding' });
  const tomorrow = addLocalDays(useToday(), 1);
  const { form, document, check, hasFiles, isUnchanged, showsErrors } = useDocumentsForm(
    driver,
    onSent,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const field = (name: keyof typeof form.values) => ({
    ...form.field(name),
    label: t(`fields.${name}`),
  });

  function send() {
    Keyboard.dismiss();
    if (!check()) return;
    if (driver?.verificationStatus === 'approved') setIsConfirming(true);
    else form.submit();
  }

  function standDownAndSend() {
    setIsConfirming(false);
    form.submit();
  }

  const footer = (
    <>
      {showsErrors && <Banner tone="danger" message={t('incomplete')} />}
      <Problem error={form.problem} onRetry={form.submit} />
      <Button
        label={t('submit')}
        busy={form.busy}
        disabledReason={isUnchanged && !form.busy ? t('unchanged') : null}
        onPress={send}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <DraftNote form={form} />
      {!driver && <Text ink="quiet">{t('welcome.message')}</Text>}
      {!!driver?.rejectReason && <Banner title={t('reason')} message={driver.rejectReason} />}
      <Section title={t('sections.you')}>
        <DocumentField {...document('photo')} />
      </Section>
      <Section title={t('sections.licence')}>
        <DocumentField {...document('licence')} />
        <TextField {...field('licenceNo')} {...CODE_INPUT} />
        <DateField
          {...field('licenceExpiry')}
          value={form.values.licenceExpiry || null}
          pattern="d MMMM yyyy"
          min={tomorrow}
          openAt={tomorrow}
        />
      </Section>
      <Section title={t('sections.vehicle')}>
        <DocumentField {...document('registration')} />
        <Row align="flex-start">
          <Column grow>
            <TextField {...field('make')} {...NAME_INPUT} />
          </Column>
          <Column grow>
            <TextField {...field('model')} {...NAME_INPUT} />
          </Column>
        </Row>
        <Row align="flex-start">
          <Column grow>
            <TextField {...field('plate')} {...CODE_INPUT} />
          </Column>
          <Column grow>
            <TextField {...field('seats')} {...AS_TYPED} inputMode="numeric" />
          </Column>
        </Row>
      </Section>
      <Confirmation
        visible={isConfirming}
        title={t('standDown.title')}
        message={t('standDown.message')}
        confirmLabel={t('standDown.confirm')}
        cancelLabel={t('standDown.cancel')}
        onConfirm={standDownAndSend}
        onClose={() => setIsConfirming(false)}
      />
      <LeaveGuard form={{ ...form, dirty: hasFiles || (form.dirty && !form.keepsDraft) }} />
    </Screen>
  );
}
