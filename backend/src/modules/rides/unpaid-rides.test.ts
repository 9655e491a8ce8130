import { expect, it, vi } from 'vitest';
import { orderQuickRide } from '../../../../test/harness/orders.ts';
import { addFamily } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import { lockPayment } from '../payments/lock-payment.ts';
import { UnpaidRidesSweep } from './unpaid-rides.sweep.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const WAITING = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

it("a sweep that waits for a confirmation doesn't hold the ride that the confirmation needs", async () => {
  const ride = await orderQuickRide(await addFamily(server));
  server.clock.jumpTo('2027-03-08T06:16:00Z');
  let sweeping;

  const freeRides = await server.db.transaction(async (confirmation) => {
    await lockAccount(confirmation, ride.parentId);
    await lockPayment(confirmation, ride.orderId);
    sweeping = server.app.get(UnpaidRidesSweep).run();
    await vi.waitUntil(async () => (await server.db.query(WAITING)).length > 0, 10_000);
    return confirmation.query('SELECT id FROM rides FOR UPDATE SKIP LOCKED');
  });
  await sweeping;

  expect(freeRides).toEqual([{ id: ride.id }]);
});
