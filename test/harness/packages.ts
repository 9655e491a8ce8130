import { pay } from './orders.ts';
import { bodyOf, itemsOf } from './people.ts';

/** Monday, Wednesday and Friday of the test server's first week, unless `details` says otherwise. */
export const packageInput = ({ child, home, school }, details) => ({
  childId: child.id,
  homePlaceId: home.id,
  schoolPlaceId: school.id,
  weekdays: [1, 3, 5],
  amTime: '07:30',
  pmTime: '15:00',
  period: 'weekly',
  startDate: '2027-03-08',
  ...details,
});

export const readPackage = (parent, { id }) => bodyOf(parent.get(`/packages/${id}`));

/** Earliest first. */
export const ridesOf = (parent, { id }) => itemsOf(parent.get(`/rides?packageId=${id}&limit=100`));

export const orderPackage = (family, details) =>
  bodyOf(family.parent.post('/packages', packageInput(family, details)));

/** Orders a package and pays for it. Gives the package, with its `rides`. */
export async function buyPackage(family, details) {
  const { parent } = family;
  const ordered = await orderPackage(family, details);
  await pay(parent, ordered.orderId);
  return { ...(await readPackage(parent, ordered)), rides: await ridesOf(parent, ordered) };
}
