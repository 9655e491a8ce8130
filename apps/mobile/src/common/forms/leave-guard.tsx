import { Confirmation } from '@homebell/ui';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** For a form that keeps no draft: asks before any way back throws its changes away. */
export function LeaveGuard({ form }: { form: { dirty: boolean; busy: boolean } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.busy, ({ data }) => setHeldAction(data.action));

  return (
    <Confirmation
      visible={heldAction !== null}
      title={t('common.form.leaveTitle')}
      message={t('common.form.leaveMessage')}
      confirmLabel={t('common.form.leave')}
      cancelLabel={t('common.form.stay')}
      onConfirm={() => {
        setHeldAction(null);
        if (heldAction) navigation.dispatch(heldAction);
      }}
      onClose={() => setHeldAction(null)}
    />
  );
}
