import { useServiceInfo, useSharedRide } from '@homebell/client';
import { mdiCloudAlertOutline, mdiFlagCheckered } from '@mdi/js';
import { Mark, StateMessage } from '../common/parts.tsx';
import { LiveRideMap } from '../map/live-ride-map.tsx';
import { pinOfStop } from '../map/stop-pins.ts';
import { RidePanel } from './ride-panel.tsx';
import classes from './share.module.css';

export function SharePage({ token }: { token: string }) {
  return (
    <>
      <header className={classes.brand}>
        <Mark size={28} />
        Homebell
      </header>
      <main className={classes.page}>
        <SharedRideView token={token} />
      </main>
    </>
  );
}

function SharedRideView({ token }: { token: string }) {
  const shared = useSharedRide(token);
  const area = useServiceInfo();
  const ride = shared.data;
  const error = shared.error ?? area.error;

  if (ride === null) {
    return (
      <StateMessage
        as="h1"
        icon={mdiFlagCheckered}
        tone="action"
        title="This ride has ended"
        message="The link is no longer live. To follow another ride, ask the parent for a new one."
      />
    );
  }
  if (ride && area.data) {
    return (
      <>
        <div className={classes.map}>
          <LiveRideMap ride={ride} pins={ride.stops.map(pinOfStop)} fillsPage />
        </div>
        <RidePanel ride={ride} timeZone={area.data.timeZone} />
      </>
    );
  }
  if (error) {
    const retry = () => void Promise.all([shared.refetch(), area.refetch()]);
    return (
      <StateMessage
        as="h1"
        icon={mdiCloudAlertOutline}
        tone="danger"
        title="The ride didn't load"
        message={error.message}
      >
        <button className={classes.retry} onClick={retry}>
          Retry
        </button>
      </StateMessage>
    );
  }
  return (
    <>
      <div className={classes.map} />
      <div role="status" aria-label="Loading the ride" className={classes.panel}>
        <div className={classes.bone} style={{ width: '70%', height: 28 }} />
        <div className={classes.bone} style={{ width: '40%', height: 44 }} />
        <div className={classes.bone} style={{ height: 56 }} />
      </div>
    </>
  );
}
