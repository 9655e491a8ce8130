import { getStateFromPath } from '@react-navigation/native';
import { linkPaths } from './deep-links.ts';

const rideId = '0b0e7a52-6f0b-4c55-9d0e-3f1c2a7b9e10';

it('a link to a live ride opens it over the tabs', () => {
  const { routes } = getStateFromPath(`rides/${rideId}/live`, linkPaths);

  expect(routes).toMatchObject([{ name: 'Tabs' }, { name: 'LiveRide', params: { rideId } }]);
});

it("a link whose ride id isn't an id opens nothing", () => {
  expect(getStateFromPath('rides/..%2Fme/live', linkPaths)).toBeUndefined();
});
