import { type RideAccess, useLiveRide } from '@homebell/client';
import {
  type DriverCard,
  isOpenStatus,
  minutesUntil,
  type SharedRide,
  toWallTime,
} from '@homebell/domain';
import { mdiAccessPointOff, mdiStar, mdiWifiOff } from '@mdi/js';
import { Avatar, Banner, Icon, Plate } from '../common/parts.tsx';
import { dayAndTime, timeAgo } from '../common/time-ago.ts';
import { useNow } from '../common/use-now.ts';
import { headlineFor } from './headline.ts';
import classes from './share.module.css';

interface RideProps {
  ride: SharedRide & RideAccess;
  timeZone: string;
}

export function RidePanel({ ride, timeZone }: RideProps) {
  const status = useLiveRide(ride, (live) => live.status);
  return (
    <section className={classes.panel}>
      {isOpenStatus(status) && <ConnectionBanner ride={ride} timeZone={timeZone} />}
      <div>
        <h1 aria-live="polite">{headlineFor(status, ride.childFirstName)}</h1>
        <Timing ride={ride} timeZone={timeZone} />
      </div>
      {ride.driver && <Driver {...ride.driver} />}
    </section>
  );
}

function ConnectionBanner({ ride, timeZone }: RideProps) {
  const now = useNow();
  const { connection, signalLost, position } = useLiveRide(ride, (live) => live);
  const lastSeen = position && `The car was last seen ${timeAgo(position.at, now, timeZone)}.`;

  if (connection === 'reconnecting') {
    return (
      <Banner icon={mdiWifiOff}>
        <b>Reconnecting…</b> {lastSeen}
      </Banner>
    );
  }
  if (!signalLost) return null;
  return (
    <Banner icon={mdiAccessPointOff}>
      <b>Signal lost.</b> {lastSeen} Support has been told.
    </Banner>
  );
}

function Timing({ ride, timeZone }: RideProps) {
  const now = useNow();
  const { status, etaAt, signalLost, connection } = useLiveRide(ride, (live) => live);
  const isAboard = status === 'onboard';
  const booked = dayAndTime(ride.scheduledAt, now, timeZone);

  if (status === 'completed') {
    return ride.endedAt && <p>The ride ended at {toWallTime(ride.endedAt, timeZone).time}</p>;
  }
  if (!isOpenStatus(status)) return <p>It was booked for {booked}</p>;
  if (etaAt && status === 'assigned') return <p>Pickup {dayAndTime(etaAt, now, timeZone)}</p>;
  if (!etaAt || status === 'arrived') return !isAboard && <p>Booked for {booked}</p>;

  const arrival = `${isAboard ? 'Drop-off' : 'Car arrives'} at ${toWallTime(etaAt, timeZone).time}`;
  if (signalLost || connection === 'reconnecting') return <p>{arrival}, by the last estimate</p>;
  return (
    <p className={classes.eta}>
      <strong>{minutesUntil(etaAt, now)} min</strong>
      {arrival}
    </p>
  );
}

function Driver({ name, photoUrl, vehicle, ratingAvg }: DriverCard) {
  return (
    <div className={classes.driver}>
      <Avatar name={name} photoUrl={photoUrl} size={48} />
      <div className={classes.nameAndPlate}>
        <div>
          <b>{name}</b>
          <p>
            {ratingAvg !== null && (
              <span
                role="img"
                aria-label={`Rated ${ratingAvg} out of 5`}
                className={classes.rating}
              >
                <Icon path={mdiStar} size={16} />
                {ratingAvg.toFixed(1)}
              </span>
            )}
            {vehicle.make} {vehicle.model}
          </p>
        </div>
        <Plate plate={vehicle.plate} />
      </div>
    </div>
  );
}
