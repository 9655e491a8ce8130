import type { Ping } from '@homebell/domain';
import { rideChannel } from './ride-channel.ts';
import { trackingApi } from './tracking.api.ts';

const ACK_TIMEOUT_MS = 3000;

/** Resolves to whether the server acknowledged the ping. */
function sendOverSocket(rideId: string, ping: Ping): Promise<boolean> {
  const channel = rideChannel({ id: rideId });
  if (!channel.send({ event: 'ping', data: ping })) return Promise.resolve(false);

  return new Promise((resolve) => {
    const timer = setTimeout(() => settle(false), ACK_TIMEOUT_MS);
    const leave = channel.join(({ event, data }) => {
      if (event === 'ping.ack' && data.at === ping.at) settle(true);
      if (event === 'error' && data.about === ping.at) settle(false);
    });
    function settle(isAcknowledged: boolean) {
      clearTimeout(timer);
      leave();
      resolve(isAcknowledged);
    }
  });
}

/**
 * Resolves once the server has stored the pings. A lone ping tries the ride's socket, if that is
 * open; everything else goes over HTTP. It needs timers, so it is for an app in the foreground.
 */
export async function sendPings(rideId: string, pings: Ping[]): Promise<void> {
  const [first] = pings;
  if (first && pings.length === 1 && (await sendOverSocket(rideId, first))) return;
  await trackingApi.postPings(rideId, pings);
}
