import { randomUUID } from 'node:crypto';
import {
  addLocalDays,
  mondayOf,
  type Package,
  type Ride,
  type RideAlert,
  type ShareLink,
  type SosEvent,
  type SupportDriverDetail,
  toWallTime,
} from '@homebell/domain';
import { addFamily, type Addresses, type Family } from './family.ts';
import { buyMonth, failToRenew, schoolMonth, topUp } from './packages.ts';
import { addRides, type DrivenRide } from './rides.ts';
import { type Person, purchase, type Stage } from './stage.ts';

const AMPLE_BALANCE_MINOR = 1_000_000;

export type Scene = Awaited<ReturnType<typeof setScene>>;

async function leaveUnpaid(family: Family, monday: string) {
  const { parent, sibling, home, club } = family;
  const month = schoolMonth(family, sibling, monday);
  const unpaidMonth = await parent.api.post<Package>('/packages', month);
  const unpaidRide = await parent.api.post<Ride>('/rides', {
    childId: sibling.id,
    placeIds: [home.id, club.id],
    when: { date: monday, time: '18:00' },
  });
  return { unpaidMonth, unpaidRide, unconfirmedPurchase: await purchase(parent, unpaidMonth) };
}

/** Puts something in each of the console's queues. */
async function troubleSupport(stage: Stage, parent: Person, agent: Person, ride: DrivenRide) {
  const applicant = await stage.addPerson('driver', 'Zoë Marsh', 'pending');
  const [alert] = await agent.api.list<RideAlert>('/support/alerts');
  if (!alert) throw new Error('No ride has raised an alert.');
  const refund = { id: randomUUID(), amountMinor: 1, note: 'For the wait.' };
  await agent.api.post(`/support/payments/${ride.orderId}/refunds`, refund);
  return {
    alert,
    refund,
    applicant,
    application: await agent.api.call<SupportDriverDetail>(
      'GET',
      `/support/drivers/${applicant.id}`,
    ),
    sos: await parent.api.post<SosEvent>('/sos', { rideId: ride.id }),
    question: { id: await stage.writeToSupport(parent, 'Where is the car?') },
    answer: await agent.api.post<{ id: string }>(`/support/tickets/${parent.id}/messages`, {
      text: "I'm calling the driver now.",
    }),
  };
}

/** Makes, through the API, a family with a record in every state that some route needs. */
export async function setScene(stage: Stage, addresses: Addresses, photo: Buffer) {
  const agent = await stage.addPerson('agent', 'Jo Price');
  const family = await addFamily(stage, addresses, photo);
  const { parent } = family;
  const thisMonday = addLocalDays(mondayOf(toWallTime(stage.now, 'UTC').date), 7);
  const nextMonday = addLocalDays(thisMonday, 7);

  const unrenewedWeek = await failToRenew(stage, family, agent, thisMonday);
  await topUp(agent, parent, AMPLE_BALANCE_MINOR);
  const rides = await addRides(stage, family);
  const leaver = await stage.addPerson('parent', 'Huw Bevan');
  await leaver.api.post('/me/deletion');

  // It is Friday afternoon, and the clock stays there.
  return {
    ...family,
    ...(await buyMonth(family, nextMonday)),
    ...(await leaveUnpaid(family, nextMonday)),
    ...(await troubleSupport(stage, parent, agent, rides.onboard)),
    share: await parent.api.post<ShareLink>(`/rides/${rides.onboard.id}/shares`),
    newcomer: await stage.addNewcomer(),
    unusedCode: await stage.askForCode(),
    asset: await stage.findAsset(),
    driver: rides.completed.driver,
    now: stage.now.toISOString(),
    agent,
    leaver,
    nextMonday,
    photo,
    rides,
    unrenewedWeek,
  };
}
