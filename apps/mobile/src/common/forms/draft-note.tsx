import { Banner } from '@homebell/ui';
import { useTranslation } from 'react-i18next';

/** Says why a form opened already filled in, and offers a blank one. */
export function DraftNote({ form }: { form: { isRestored: boolean; reset: () => void } }) {
  const { t } = useTranslation();
  if (!form.isRestored) return null;
  return (
    <Banner
      tone="neutral"
      icon="history"
      message={t('common.form.draftKept')}
      action={{ label: t('common.form.startAgain'), onPress: form.reset }}
    />
  );
}
