import { RequestError, usePackage, usePayment, useRide } from '@homebell/client';
import { type Payment, schoolDatesFrom, SEARCH_LEAD_MINUTES, toWallTime } from '@homebell/domain';
import { subMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import {
  QueryScreen,
  QueryView,
  type ScreenProps,
  useAppNavigation,
  useArea,
  useNow,
  useOpenTab,
  useToday,
} from '../../common/index.ts';
import { describeRide } from '../../common/rides/describe-ride.ts';
import { useRider } from '../packages/use-rider.ts';
import { Checkout } from './checkout.tsx';
import { PackageSummary, RideSummary } from './order-summaries.tsx';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  return (
    <QueryScreen query={usePayment(route.params.orderId)}>
      {(order) =>
        order.rideId ? (
          <RideCheckout key={order.id} order={order} rideId={order.rideId} />
        ) : (
          <PackageCheckout key={order.id} order={order} />
        )
      }
    </QueryScreen>
  );
}

/** For a new package and for a renewal alike. */
function PackageCheckout({ order }: { order: Payment }) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout.paid' });
  const openTab = useOpenTab();
  const today = useToday();
  const query = usePackage(order.packageId);
  const bought = query.data;
  const child = useRider(bought?.childId).name;
  const date = bought && schoolDatesFrom(bought.startDate, bought).find((day) => day >= today);

  return (
    <Checkout
      order={order}
      isWithdrawn={RequestError.hasCode(query.error, 'notFound') && !query.isFetching}
      hasSummary={!!bought}
      outcome={
        bought?.status === 'active' ? t('package', { child, count: bought.ridesBooked }) : undefined
      }
      next={{ label: t('toSchedule'), onPress: () => openTab('Schedule', { date }) }}
    >
      <QueryView query={query}>{(ordered) => <PackageSummary ordered={ordered} />}</QueryView>
    </Checkout>
  );
}

function RideCheckout({ order, rideId }: { order: Payment; rideId: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout.paid' });
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { timeZone } = useArea();
  const now = useNow();
  const query = useRide(rideId);
  const ride = query.data;

  const isForLater = ride && now < subMinutes(ride.scheduledAt, SEARCH_LEAD_MINUTES);
  const next = isForLater
    ? {
        label: t('toSchedule'),
        onPress: () => openTab('Schedule', { date: toWallTime(ride.scheduledAt, timeZone).date }),
      }
    : { label: t('toRide'), onPress: () => navigation.replace('Searching', { rideId }) };
  const isStarted = ride && ride.status !== 'pendingPayment';

  return (
    <Checkout
      order={order}
      isWithdrawn={ride?.status === 'cancelled'}
      hasSummary={!!ride}
      outcome={isStarted ? `${describeRide(ride, now).sentence}.` : undefined}
      next={next}
    >
      <QueryView query={query}>{(ordered) => <RideSummary ride={ordered} />}</QueryView>
    </Checkout>
  );
}
