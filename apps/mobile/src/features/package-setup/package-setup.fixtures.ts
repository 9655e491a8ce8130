import { listOf, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { aPackage, familyApi } from '../packages/package.fixtures.ts';
import { PackageSetupScreen } from './package-setup.screen.tsx';

export const LEG = {
  type: 'schoolAm',
  date: '2027-03-15',
  time: '07:30',
  plannedEndAt: '2027-03-15T07:45:00.000Z',
  isDayOff: false,
  clash: null,
};

export const aQuote = (changes?) => ({
  ...aPackage(),
  polyline: '_p~iF~ps|U_ulLnnqC',
  fareBaseMinor: 300,
  legs: [LEG],
  siblings: [],
  ...changes,
});

export const open = (api?) =>
  renderScreen(PackageSetupScreen, {
    now: '2027-03-15T06:00:00Z',
    api: {
      ...familyApi(),
      'GET /packages': listOf(),
      'POST /packages/quote': aQuote(),
      'POST /packages': ({ body }) => aPackage({ id: body.id, status: 'pendingPayment' }),
      ...api,
    },
  });

export async function openAtTimes(api?) {
  const opened = await open(api);
  await tap('Continue');
  return opened;
}

export async function order(server) {
  await tap('Continue');
  await tap('Continue to payment');
  return server.sent('POST /packages').at(-1);
}
