import { IconButton } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './use-app-navigation.ts';

/** For a screen that has no header. */
export function BackButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      raised
      icon="arrow-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
