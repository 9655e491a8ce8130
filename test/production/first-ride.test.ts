import { expect, it } from 'vitest';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { driveOn } from '../harness/driving.ts';
import { prepareDeployment } from './deployment.ts';
import { startProductionServer } from './production-server.ts';
import { arrangeRide, PATIENCE } from './real-people.ts';

it("a family goes from sign-in to a drop-off notice on the parent's phone", async () => {
  const deployment = await prepareDeployment();
  const server = await startProductionServer(deployment.settings);
  const { parent, driver, ride } = await arrangeRide(server, deployment);

  await driveOn(driver, ride, 'completed');

  const notice = { tokens: [parent.id], data: { body: { kind: 'droppedOff', rideId: ride.id } } };
  await expect
    .poll(() => deployment.gateway.pushes, PATIENCE)
    .toContainEqual(expect.objectContaining(notice));
});

it('the log is JSON, with no phone number, code, token or position', async () => {
  const deployment = await prepareDeployment();
  const server = await startProductionServer(deployment.settings);
  const { parent, driver, ride } = await arrangeRide(server, deployment);
  const { lat, lng } = LANDMARKS.club;
  deployment.gateway.answerSms = (response) => response.status(400).send(parent.phone);

  await server.stranger.post('/auth/otp', { phone: parent.phone }).expect(503);
  await server.stranger.get(`/shared-rides/${parent.token}`).expect(404);
  await driver.post(`/rides/${ride.id}/pick-up`, { lat, lng }).expect(409);
  await server.stop('SIGTERM');

  const entries = server.log.map((line) => ({ ...JSON.parse(line), timestamp: null }));
  const secrets = [parent.phone.slice(1), parent.code, parent.token, String(lat)];
  expect(secrets.filter((secret) => JSON.stringify(entries).includes(secret))).toEqual([]);
});
