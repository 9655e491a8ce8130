import type { Ride } from '@homebell/domain';
import { Button, Card, Column, Pill, Row, Text, useHasLargeText } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { StopList } from '../driver-ride/stop-list.tsx';
import { useSettingOff } from '../driver-ride/use-setting-off.ts';

/** `isMain` gives the card the screen's one filled button. */
export function OpenRideCard({ ride, isMain }: { ride: Ride; isMain: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'today' });
  const navigation = useAppNavigation();
  const time = useFormat().time(ride.promisedAt ?? ride.scheduledAt);
  const settingOff = useSettingOff(ride);
  const { child } = namesIn(ride);
  const { status } = ride;
  const isLive = status === 'driverArriving' || status === 'arrived' || status === 'onboard';
  const action = t(isLive ? 'resume' : 'open');
  const isStacked = useHasLargeText();
  const Foot = isStacked ? Column : Row;

  return (
    <Card>
      <ChildHeading
        child={{ ...ride.child, name: child }}
        title={child}
        subtitle={t(`types.${ride.type}`)}
        trailing={
          <Text variant="heading" role={undefined}>
            {time}
          </Text>
        }
      />
      <StopList brief stops={ride.stops} />
      <Foot>
        {isLive ? (
          <Pill tone="live" label={t(`statuses.${status}`)} />
        ) : (
          <Pill {...settingOff} icon="clock-outline" />
        )}
        <Button
          grow={!isStacked}
          kind={isMain ? 'filled' : 'tinted'}
          label={action}
          aria-label={t('ofRide', { action, child, time })}
          onPress={() => navigation.navigate('DriverRide', { rideId: ride.id })}
        />
      </Foot>
    </Card>
  );
}
