import { bodyOf } from './people.ts';

/** Goes through the payment sheet, and gives what the phone then confirms. */
export async function purchase(parent, orderId, { approve = true } = {}) {
  const { providerRef } = await bodyOf(parent.post('/dev/purchases', { orderId, approve }));
  return { orderId, providerRef };
}

export async function pay(parent, orderId, options) {
  return bodyOf(parent.post('/payments/confirm', await purchase(parent, orderId, options)));
}

export const readPayment = (parent, orderId) => bodyOf(parent.get(`/payments/${orderId}`));

export const readRide = (user, ride) => bodyOf(user.get(`/rides/${ride.id}`));

/** From home to school, now, unless `details` says otherwise. */
export const quickRideInput = ({ child, home, school }, details) => ({
  childId: child.id,
  placeIds: [home.id, school.id],
  when: 'now',
  ...details,
});

export const orderQuickRide = (family, details) =>
  bodyOf(family.parent.post('/rides', quickRideInput(family, details)));

/** Orders a quick ride and pays for it. */
export async function bookQuickRide(family, details) {
  const ride = await orderQuickRide(family, details);
  await pay(family.parent, ride.orderId);
  return readRide(family.parent, ride);
}
