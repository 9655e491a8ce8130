import { expect, it } from 'vitest';
import { buyPackage } from '../../../../test/harness/packages.ts';
import { addFamily, addParent } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { packagesOf, takeDaysOff } from './packages.fixtures.ts';

const server = useTestServer();

const SLOT = { date: '2027-03-11', time: '09:00' };
const TIMES = { fromDate: '2027-03-10', amTime: '07:45', pmTime: '15:00' };

it("a parent's list has none of another family's packages", async () => {
  await buyPackage(await addFamily(server));

  expect(await packagesOf(await addParent(server))).toEqual([]);
});

it("every route answers 404 for what is another family's", async () => {
  const family = await addFamily(server);
  const { id, rides } = await buyPackage(family);
  const { id: daysOffId, ...daysOff } = await takeDaysOff(family, '2027-03-12');
  const placeIds = [family.home.id, family.school.id];
  const other = await addParent(server);

  const replies = await Promise.all([
    other.get(`/packages/${id}`),
    other.delete(`/packages/${id}`),
    other.get(`/packages/${id}/statement`),
    other.get(`/packages/${id}/cancellation`),
    other.post(`/packages/${id}/cancel`),
    other.post(`/packages/${id}/renew`),
    other.put(`/packages/${id}/renewal`, { renews: false }),
    other.post(`/packages/${id}/make-up-rides`, { ...SLOT, type: 'schoolAm' }),
    other.post(`/packages/${id}/times/preview`, TIMES),
    other.put(`/packages/${id}/times`, TIMES),
    other.post(`/rides/${rides[2].id}/reschedule`, SLOT),
    other.post('/rides/timing', { ...SLOT, placeIds, mode: 'arriveBy' }),
    other.post('/days-off/preview', daysOff),
    other.post('/days-off', daysOff),
    other.post('/days-off', { ...daysOff, id: daysOffId }),
    other.delete(`/days-off/${daysOffId}`),
  ]);

  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
});
