import { type Ride, TEXT_RULES } from '@homebell/domain';
import { Avatar, Chip, Column, Confirmation, Row, Text, TextField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { FamilyNotes } from './family-notes.tsx';

const PHOTO_SIZE = 184;
const INITIAL_SIZE = 72;
const USUAL_REASONS = ['roadClosed', 'unsafe', 'asked'] as const;

interface StepSheetProps {
  visible: boolean;
  onClose: () => void;
  onConfirm: (reason?: string) => void;
}

type DistantSheetProps = StepSheetProps & { distance: string };

export function PhotoCheck({ ride, ...sheet }: StepSheetProps & { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const { child } = ride;
  return (
    <Confirmation
      {...sheet}
      title={t('photoCheck.title', namesIn(ride))}
      message={t(child?.photoUrl ? 'photoCheck.withPhoto' : 'photoCheck.noPhoto')}
      confirmLabel={t('photoCheck.confirm', namesIn(ride))}
      cancelLabel={t('photoCheck.cancel')}
    >
      {child && (
        <Column gap="xs" align="center">
          <Avatar {...child} size={child.photoUrl ? PHOTO_SIZE : INITIAL_SIZE} />
          <Text variant="strong" align="center">
            {child.name}
          </Text>
          <Text ink="quiet">{t('age', { count: child.age })}</Text>
        </Column>
      )}
      <FamilyNotes ride={ride} />
    </Confirmation>
  );
}

export function AbsenceSheet({ ride, ...sheet }: StepSheetProps & { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.absent' });
  return (
    <Confirmation
      {...sheet}
      title={t('title', namesIn(ride))}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
    />
  );
}

export function DistantStopSheet({ distance, ...sheet }: DistantSheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  return (
    <Confirmation
      {...sheet}
      title={t('awayStop.title', { distance })}
      message={t('awayStop.message')}
      confirmLabel={t('awayStop.confirm')}
      cancelLabel={t('keepDriving')}
    />
  );
}

export function DistantDropOffSheet({ distance, onConfirm, ...sheet }: DistantSheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const form = useForm({
    initialValues: { reason: '' },
    textRules: { reason: TEXT_RULES.reason },
    onSubmit: ({ reason }) => onConfirm(reason.trim()),
  });
  const usualReasons = USUAL_REASONS.map((key) => t(`awayDropOff.${key}`));

  return (
    <Confirmation
      {...sheet}
      title={t('awayDropOff.title', { distance })}
      confirmLabel={t('awayDropOff.confirm')}
      cancelLabel={t('keepDriving')}
      onConfirm={form.submit}
    >
      <TextField
        {...form.field('reason')}
        label={t('awayDropOff.label')}
        hint={t('awayDropOff.hint')}
        returnKeyType="done"
      />
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {usualReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === form.values.reason}
            onPress={() => form.set({ reason })}
          />
        ))}
      </Row>
    </Confirmation>
  );
}
