import { encodePolyline } from '@homebell/domain';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { driveOn, driveTo, goOnline, sendStep } from '../../../../../test/harness/driving.ts';
import { giveVerdict, submitDocuments } from '../../../../../test/harness/onboarding.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addDriver,
  addFamily,
  bodyOf,
  itemsOf,
} from '../../../../../test/harness/people.ts';
import { blankImage } from '../../../../../test/harness/photos.ts';
import { openAccountSocket, openRideSocket } from '../../../../../test/harness/sockets.ts';
import { pressSos } from '../../../../../test/harness/support.ts';
import { askForCode } from '../../accounts/sign-in.fixtures.ts';
import { say } from '../../chat/chat.fixtures.ts';

/** Every note and message on the ride names both sides. */
const ABOUT_BOTH = 'Sam Okafor took Ari Evans to Willow Crescent';
const NEAR_HOME = { lat: 52.499611, lng: -4.626011 };

export const requestDeletion = (user) => bodyOf(user.post('/me/deletion'));

export async function erase(server, user) {
  await requestDeletion(user);
  await server.moveClockBy({ days: 14 });
  await askForCode(server, user.phone);
  await server.moveClockBy({ seconds: 1 });
}

/** The tables in which some row holds one of these texts, in any column. */
export async function tablesHolding({ db }, texts) {
  const tables = await db.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'address%'",
  );
  const patterns = texts.map((text) => `%${text}%`);
  const holding = [];
  for (const { tablename } of tables) {
    const search = `SELECT FROM ${tablename} AS whole WHERE whole::text LIKE ANY($1) LIMIT 1`;
    if ((await db.query(search, [patterns])).length > 0) holding.push(tablename);
  }
  return holding.sort();
}

async function useOwnFeatures(server, user, agent, ride) {
  const note = `Spoke to ${user.name}`;
  await bodyOf(user.put('/notifications/push-token', { token: user.phone, platform: 'ios' }));
  await bodyOf(user.put('/notifications/settings', { mutedKinds: ['chat'] }));
  await say(await openRideSocket(server, user, ride), ABOUT_BOTH);
  await say(await openAccountSocket(server, user), `This is ${user.name}`);
  await bodyOf(agent.post(`/support/tickets/${user.id}/messages`, { text: note }));
  const at = server.clock.now();
  const sos = await pressSos(user, { rideId: ride.id, ...NEAR_HOME, at });
  await bodyOf(agent.post(`/support/sos/${sos.id}/resolve`, { note: ABOUT_BOTH }));
}

async function sendPing(server, driver, ride) {
  await server.moveClockBy({ seconds: 5 });
  const pings = [{ ...NEAR_HOME, at: server.clock.now() }];
  await bodyOf(driver.post(`/rides/${ride.id}/pings`, { pings }));
}

async function onboardADriver(server, agent) {
  const driver = await addDriver(server, { verificationStatus: 'pending' });
  await giveVerdict(agent, driver, 'reject', "Sam Okafor's licence is blurred");
  await submitDocuments(driver);
  await giveVerdict(agent, driver, 'approve');
  return goOnline(driver, NEAR_HOME);
}

async function loseARide(server, family, driver, agent) {
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, 'driverArriving', { driver });
  await sendPing(server, driver, ride);
  await bodyOf(agent.post(`/support/rides/${ride.id}/hand-back`, { note: ABOUT_BOTH }));
  await bodyOf(agent.post(`/support/rides/${ride.id}/cancel`, { note: ABOUT_BOTH }));
}

async function takeATroubledRide(server, family, driver, agent) {
  const { parent, home } = family;
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, 'driverArriving', { driver });
  await bodyOf(parent.post(`/rides/${ride.id}/shares`));
  await driveOn(driver, ride, 'onboard');
  await sendPing(server, driver, ride);
  for (const user of [parent, driver]) await useOwnFeatures(server, user, agent, ride);
  await bodyOf(sendStep(driver, ride, 'drop-off', home, { reason: ABOUT_BOTH }));

  await bodyOf(parent.post(`/rides/${ride.id}/rating`, { stars: 4, comment: ABOUT_BOTH }));
  const [alert] = await itemsOf(agent.get('/support/alerts'));
  const closure = { note: ABOUT_BOTH, reachedParent: true };
  await bodyOf(agent.post(`/support/alerts/${alert.id}/close`, closure));
  const refund = { amountMinor: 100, note: ABOUT_BOTH };
  await bodyOf(agent.post(`/support/payments/${ride.orderId}/refunds`, refund));
  return ride;
}

/** A family and a driver who have used every feature, and the texts that would give each away. */
export async function useEverything(server) {
  const family = await addFamily(server);
  const { parent, child } = family;
  const agent = await addAgent(server);
  const driver = await onboardADriver(server, agent);

  const bytes = await blankImage().toBuffer();
  await bodyOf(parent.put(`/children/${child.id}/photo`).attach('photo', bytes, 'ari.jpg'));
  await bodyOf(parent.patch(`/children/${child.id}`, { notes: 'Peanut allergy' }));
  await buyPackage(family, { weekdays: [3, 5] });
  const friday = { childIds: [child.id], fromDate: '2027-03-12', toDate: '2027-03-12' };
  await bodyOf(parent.post('/days-off', friday));
  await loseARide(server, family, driver, agent);
  const ride = await takeATroubledRide(server, family, driver, agent);

  const { licenceNo, vehicle } = await bodyOf(driver.get('/driver'));
  const places = [LANDMARKS.home, LANDMARKS.school].flatMap(Object.values);
  const positions = [...Object.values(NEAR_HOME), encodePolyline([NEAR_HOME])];
  const household = ['Maya', 'Evans', 'Ari', 'Peanut', 'Willow', child.id, child.birthDate];
  return {
    parent: { ...parent, traces: [parent.phone, ...household, ...places] },
    driver: { ...driver, traces: [driver.phone, 'Sam', 'Okafor', licenceNo, vehicle.plate] },
    positions,
    agent,
    ride,
  };
}
