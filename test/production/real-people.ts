import { vi } from 'vitest';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { goOnline, offersOf } from '../harness/driving.ts';
import { giveVerdict, submitDocuments } from '../harness/onboarding.ts';
import { orderQuickRide } from '../harness/orders.ts';
import { addChild, addPlace, bodyOf, callerOf, newPhone } from '../harness/people.ts';
import { runBuilt } from './production-server.ts';

// Production has no dev routes, so these people get in as real ones do.

export const PATIENCE = { timeout: 20_000 };

async function signIn(server, gateway, phone = newPhone()) {
  await bodyOf(server.stranger.post('/auth/otp', { phone }));
  const [code] = gateway.messages.findLast(({ to }) => to === phone).text.match(/\d{6}/);
  const { token } = await bodyOf(server.stranger.post('/auth/verify', { phone, code }));
  return { phone, code, token, ...callerOf(server, token) };
}

async function signUp(server, gateway, profile) {
  const person = await signIn(server, gateway);
  const user = await bodyOf(person.post('/me', profile));
  await bodyOf(person.put('/notifications/push-token', { token: user.id, platform: 'ios' }));
  return { ...user, ...person };
}

async function hireAgent(server, { gateway, settings }) {
  const phone = newPhone();
  await runBuilt('cli/add-agent', settings, [phone, 'Jo Price']);
  return signIn(server, gateway, phone);
}

async function hireDriver(server, gateway, agent) {
  const driver = await signUp(server, gateway, { role: 'driver', name: 'Sam Okafor' });
  await submitDocuments(driver);
  await giveVerdict(agent, driver, 'approve');
  return goOnline(driver, LANDMARKS.home);
}

async function joinAsFamily(server, gateway, agent) {
  const parent = await signUp(server, gateway, { role: 'parent', name: 'Maya Evans' });
  const topUp = { kind: 'topUp', amountMinor: 5000 };
  await bodyOf(agent.post(`/support/balances/${parent.id}/transfers`, topUp));
  return {
    parent,
    child: await addChild(parent),
    home: await addPlace(parent, LANDMARKS.home),
    school: await addPlace(parent, LANDMARKS.school),
  };
}

export async function payFromBalance(parent, orderId) {
  const { providerRef } = await bodyOf(parent.post('/balance/purchases', { orderId }));
  return bodyOf(parent.post('/payments/confirm', { orderId, providerRef }));
}

/** From nobody at all to a ride that is paid for, out of 50.00, and accepted by its driver. */
export async function arrangeRide(server, deployment) {
  const agent = await hireAgent(server, deployment);
  const driver = await hireDriver(server, deployment.gateway, agent);
  const family = await joinAsFamily(server, deployment.gateway, agent);
  const ride = await orderQuickRide(family);
  await payFromBalance(family.parent, ride.orderId);
  await vi.waitUntil(async () => (await offersOf(driver)).length > 0, PATIENCE);
  await bodyOf(driver.post(`/rides/${ride.id}/accept`));
  return { agent, driver, parent: family.parent, ride };
}
