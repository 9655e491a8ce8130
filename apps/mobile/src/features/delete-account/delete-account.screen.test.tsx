import { screen } from '@testing-library/react-native';
import {
  aUser,
  DRIVER_USER,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { queryClient } from '../../common/session/session.ts';
import { DeleteAccountScreen } from './delete-account.screen.tsx';

const REQUEST = 'POST /me/deletion';
const WITHDRAW = 'DELETE /me/deletion';
const LEAVING = aUser({ deletionRequestedAt: '2027-03-12T10:00:00.000Z' });
const NOTHING_BOOKED = {
  ridesGivenUp: 0,
  refundMinor: 0,
  payOutMinor: 0,
  strandsChild: false,
  hasChildAboard: false,
};

const open = (preview?, user?, api?) =>
  renderScreen(DeleteAccountScreen, {
    user,
    api: {
      'GET /me/deletion/preview': { ...NOTHING_BOOKED, ...preview },
      [REQUEST]: LEAVING,
      [WITHDRAW]: aUser(),
      ...api,
    },
  });

it('a parent sees the rides and the refund before deciding', async () => {
  await open({ ridesGivenUp: 6, refundMinor: 4320 });

  expect(screen.getByText('6 rides are cancelled')).toBeVisible();
  expect(screen.getByText('£43.20 is refunded')).toBeVisible();
});

it('a driver sees that their rides are handed back', async () => {
  await open({ ridesGivenUp: 1 }, DRIVER_USER);

  expect(screen.getByText('1 ride is handed back')).toBeVisible();
});

it("consequences that are out of date and can't be read again hold the deletion", async () => {
  const { server } = await open();
  server.reply({ 'GET /me/deletion/preview': UNREACHABLE });
  void queryClient.invalidateQueries();
  await wait();

  await tap('Delete my account');

  expect(screen.getByRole('button', { name: 'Delete the account' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('one tap deletes nothing', async () => {
  const { server } = await open();

  await tap('Delete my account');

  expect(server.sent(REQUEST)).toEqual([]);
});

it('the question warns of a child who would be left at school', async () => {
  await open({ ridesGivenUp: 1, strandsChild: true });

  await tap('Delete my account');

  expect(screen.getByText('Your child will have no ride home')).toBeVisible();
});

it('a request that fails offers Retry', async () => {
  const { server } = await open();
  server.reply({ [REQUEST]: UNREACHABLE });
  await tap('Delete my account');

  await tap('Delete the account');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('a pending deletion names the moment of erasure', async () => {
  await open({}, LEAVING);

  expect(screen.getByText(/erased at 10:00 on Fri 26 Mar/)).toBeVisible();
});

it('a leftover balance is named before the request', async () => {
  await open({ payOutMinor: 5000 });

  expect(screen.getByText('We owe you £50.00')).toBeVisible();
});

it('a leftover balance is named while the deletion is pending', async () => {
  await open({}, LEAVING, { 'GET /balance': { balanceMinor: 5000 } });

  expect(screen.getByText('We owe you £50.00')).toBeVisible();
});

it('a pending deletion can be withdrawn', async () => {
  const { server, currentRoute } = await open({}, LEAVING);

  await tap('Keep my account');

  expect(server.sent(WITHDRAW)).toHaveLength(1);
  expect(currentRoute().name).toBe('Tabs');
});
