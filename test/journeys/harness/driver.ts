import { expect } from '@playwright/test';
import { readRide } from '../../harness/orders.ts';
import { moveTo, tap } from './phone.ts';

export const onlineSwitch = (phone) => phone.getByRole('switch', { name: 'Online' });

export async function switchOnline(phone) {
  await onlineSwitch(phone).click();
  await expect(phone.getByText('Waiting for a ride')).toBeVisible();
}

/** From Today, when it lists one ride. */
export const openRide = (phone) =>
  phone.getByRole('button', { name: /^(Open|Continue) ride/ }).click();

/** Puts the phone at the stop that it is heading for, and waits until Driver Ride has noticed. */
export async function reach(phone, stop) {
  await moveTo(phone, stop);
  await expect(phone.getByText("You're here")).toBeVisible();
}

export async function pickUpAri(phone, home) {
  await reach(phone, home);
  await tap(phone, 'Arrived');
  await tap(phone, 'Child picked up');
  await tap(phone, 'This is Ari');
}

export async function dropOffAt(phone, destination) {
  await reach(phone, destination);
  await tap(phone, 'Dropped off');
  await expect(phone.getByText('You earned')).toBeVisible();
}

/** Waits until the server gives the parent a ride with these fields. */
export const expectRide = (parent, ride, fields) =>
  expect.poll(() => readRide(parent, ride)).toMatchObject(fields);
