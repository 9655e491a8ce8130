import { useHandBackRide } from '@homebell/client';
import { AWAITING_PICKUP_STATUSES, type Ride } from '@homebell/domain';
import { BottomSheet, Button, Confirmation } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { CallSupport } from '../sos/call-support.tsx';
import { FamilyNotes } from './family-notes.tsx';
import { StopList } from './stop-list.tsx';

interface SheetProps {
  ride: Ride;
  visible: boolean;
  onClose: () => void;
}

/** The child, every stop, and the actions that are seldom needed. */
export function RideDetails({ ride, visible, onClose }: SheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const [handBack, setHandBack] = useState<'wanted' | 'asking' | null>(null);
  const { child } = ride;

  function askToHandBack() {
    setHandBack('wanted');
    onClose();
  }

  const footer = (
    <>
      <CallSupport kind="tinted" />
      {AWAITING_PICKUP_STATUSES.includes(ride.status) && (
        <Button kind="text" label={t('handBack.open')} onPress={askToHandBack} />
      )}
    </>
  );

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t('details')}
        footer={footer}
        onClose={onClose}
        onHidden={() => handBack === 'wanted' && setHandBack('asking')}
      >
        {child && (
          <ChildHeading
            child={child}
            title={child.name}
            subtitle={t('age', { count: child.age })}
          />
        )}
        <FamilyNotes ride={ride} />
        <StopList stops={ride.stops} />
      </BottomSheet>
      <HandBack ride={ride} visible={handBack === 'asking'} onClose={() => setHandBack(null)} />
    </>
  );
}

function HandBack({ ride, ...sheet }: SheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.handBack' });
  const handBack = useHandBackRide();
  return (
    <Confirmation
      {...sheet}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      busy={handBack.isPending}
      onConfirm={() => handBack.mutate(ride.id, { onSuccess: sheet.onClose })}
      onHidden={handBack.reset}
    >
      <Problem error={handBack.error} />
    </Confirmation>
  );
}
