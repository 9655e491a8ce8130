import { RequestError } from '@homebell/client';
import type { QuickRideQuote } from '@homebell/domain';
import { Banner, Bone, Button, Column, FactRow, Text, textStyles } from '@homebell/ui';
import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Problem, useFormat } from '../../common/index.ts';
import { SlotFooter } from '../../common/pickup-times/slot-fields.tsx';
import type { QuickRide } from './use-quick-ride.ts';

export function FareFooter({ ride }: { ride: QuickRide }) {
  if (!ride.slot) return <FareAndButton ride={ride} />;
  return (
    <SlotFooter slot={ride.slot} onChange={ride.changeSlot}>
      <FareAndButton ride={ride} />
    </SlotFooter>
  );
}

function FareAndButton({ ride }: { ride: QuickRide }) {
  const { t } = useTranslation();
  const { slot, quote, order, submit } = ride;
  const isRefused = RequestError.isRefusal(quote.error);

  return (
    <>
      <Obstacle ride={ride} />
      {quote.isLoading && <Bone height={textStyles.heading.lineHeight} />}
      {quote.data && !isRefused && <Estimate quote={quote.data} isLater={!!slot} />}
      <Button
        label={t('quickRide.pay')}
        busy={order.isPending}
        disabled={!!ride.routeRefusal || (!!slot && !slot.accepted)}
        onPress={submit}
      />
    </>
  );
}

/** A rule's refusal is advice. Anything else is an error, with Retry. */
function Obstacle({ ride }: { ride: QuickRide }) {
  const { routeRefusal, quote, order } = ride;
  if (routeRefusal) return <Banner message={routeRefusal.message} />;

  const error = order.error ?? quote.error;
  if (error && RequestError.isRefusal(error)) return <Banner message={error.message} />;
  return <Problem error={error} onRetry={order.error ? ride.submit : () => void quote.refetch()} />;
}

/** It repeats a later ride's time, which a small screen has scrolled out of sight. */
function Estimate({ quote, isLater }: { quote: QuickRideQuote; isLater: boolean }) {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormat();
  const { km, fareMinor, scheduledAt, plannedEndAt } = quote;
  const minutes = Math.max(1, differenceInMinutes(plannedEndAt, scheduledAt));
  const label = t('quickRide.estimate', { km: km.toFixed(1), minutes });

  return (
    <Column gap="none">
      {isLater && (
        <Text variant="caption" ink="quiet">
          {t('quickRide.pickupAt', { when: dayAndTime(scheduledAt) })}
        </Text>
      )}
      <FactRow total label={label} value={money(fareMinor)} />
    </Column>
  );
}
