import { useRateRide, useRideRating } from '@homebell/client';
import { type DriverCard, firstName, type Rating, TEXT_RULES } from '@homebell/domain';
import {
  Bone,
  Card,
  Column,
  haptics,
  Line,
  Row,
  TARGET_SIZE,
  Text,
  TextField,
  useToast,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, SubmitButton, useForm } from '../../common/index.ts';
import { DriverRow } from '../../common/rides/driver-row.tsx';
import { StarPicker, Stars } from './stars.tsx';

interface DriverRatingProps {
  rideId: string;
  driver: DriverCard;
}

/** A completed ride's driver, with the parent's rating or the means to give it. */
export function DriverRating({ rideId, driver }: DriverRatingProps) {
  const query = useRideRating(rideId);
  const rating = query.data?.rating;

  return (
    <Card>
      <DriverRow driver={driver} />
      <Line />
      {query.isPending && <Bone height={TARGET_SIZE} />}
      {query.isLoadingError && <Problem error={query.error} onRetry={() => void query.refetch()} />}
      {rating === null && <RatingForm rideId={rideId} driver={driver} />}
      {rating && <GivenRating rating={rating} />}
    </Card>
  );
}

function RatingForm({ rideId, driver: { name } }: DriverRatingProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'history.rating' });
  const toast = useToast();
  const rate = useRateRide();
  const driver = firstName(name);
  const form = useForm({
    initialValues: { stars: 0, comment: '' },
    textRules: { comment: TEXT_RULES.ratingComment },
    draftKey: `rating ${rideId}`,
    async onSubmit(rating) {
      await rate.mutateAsync({ rideId, ...rating });
      haptics.success();
      toast(t('thanks'));
    },
  });

  return (
    <>
      <Column gap="xs">
        <Text variant="strong" align="center">
          {t('question', { driver })}
        </Text>
        <StarPicker label={t('question', { driver })} {...form.field('stars')} />
      </Column>
      {form.values.stars > 0 && (
        <>
          <TextField
            multiline
            label={t('comment')}
            hint={t('commentHint', { driver })}
            {...form.field('comment')}
          />
          <SubmitButton form={form} label={t('send')} />
        </>
      )}
    </>
  );
}

function GivenRating({ rating: { stars, comment } }: { rating: Rating }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row>
        <Text variant="strong" grow>
          {t('history.rating.given', { count: stars })}
        </Text>
        <Stars value={stars} />
      </Row>
      {!!comment && <Text ink="quiet">{comment}</Text>}
    </Column>
  );
}
