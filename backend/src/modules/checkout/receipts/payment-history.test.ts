import { expect, it } from 'vitest';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, itemsOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it.each([
  ['quick ride', bookQuickRide],
  ['package', buyPackage],
])('the payment for a %s is listed with its child', async (_, buy) => {
  const family = await addFamily(server);

  await buy(family);

  const payments = await itemsOf(family.parent.get('/payments'));
  expect(payments).toMatchObject([{ childId: family.child.id }]);
});
