import { ACCESS_ENDED_CODE } from '@homebell/domain';
import { describe, expect, it, vi } from 'vitest';
import { addParent, bodyOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { openAccountSocket, openRideSocket } from '../../../../test/harness/sockets.ts';
import { TestServer } from '../../../../test/harness/test-server.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { ReportBatches } from '../tracking/report-batches.service.ts';
import { rideUnderWay } from '../tracking/tracking.fixtures.ts';

const server = useTestServer();

const GOING_AWAY_CODE = 1001;

/** Loses the events of `act`, then cuts the connection on which the server listens. */
async function duringGap(act) {
  silenceLogs();
  vi.spyOn(server.app.get(EventBus), 'publishAll').mockResolvedValue();
  const result = await act();
  await server.db.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'`);
  return result;
}

describe('after a gap in the events', () => {
  it('a watcher gets the position that was missed', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    const socket = await openRideSocket(server, parent, ride);

    const missed = await duringGap(() => car.moveTo(road.pointAt(50)));

    expect(await socket.next('ping')).toEqual(missed);
  });

  it('an app is told to read everything again', async () => {
    const socket = await openAccountSocket(server, await addParent(server));

    await duringGap(() => {});

    expect(await socket.next('resumed')).toEqual({});
  });

  it('a link that was revoked meanwhile closes its socket', async () => {
    const { parent, ride } = await rideUnderWay(server);
    const link = await bodyOf(parent.post(`/rides/${ride.id}/shares`));
    const socket = await openRideSocket(server, link, ride);

    await duringGap(() => bodyOf(parent.delete(`/shares/${link.id}`)));

    expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
  });
});

it('a server that is stopping acknowledges the ping in hand before it closes the socket', async () => {
  const { driver, ride, road, car } = await rideUnderWay(server);
  const stopping = new TestServer(server);
  await stopping.start(server.config);
  const socket = await openRideSocket(stopping, driver, ride);
  const batches = stopping.app.get(ReportBatches);
  let stopped;
  vi.spyOn(batches, 'write').mockImplementationOnce((reports) => {
    stopped = stopping.stop();
    return batches.write(reports);
  });
  const ping = car.fixAt(road.pointAt(50));

  socket.send('ping', ping);

  expect(await socket.closed).toBe(GOING_AWAY_CODE);
  expect(socket.heard('ping.ack')).toEqual([{ at: ping.at }]);
  await stopped;
});
