import { fireEvent, screen } from '@testing-library/react-native';
import { refusal, renderScreen, tap, UNREACHABLE, wait } from '../../../../../test/phone/index.ts';
import { CodeScreen } from './code.screen.tsx';

const phone = '+447400123456';
const ACCEPTED = { token: 'new-token', user: null };
const WRONG = refusal(400, 'wrongCode', 'Wrong code');

const open = (verdict = ACCEPTED) =>
  renderScreen(CodeScreen, {
    params: { phone },
    api: { 'POST /auth/verify': verdict, 'POST /auth/otp': {} },
  });

const cells = () => screen.getAllByLabelText('Code');

async function type(code) {
  [...code].forEach((digit, index) => fireEvent.changeText(cells()[index], digit));
  await wait();
}

it('the sixth digit signs the user in', async () => {
  const { device } = await open();

  await type('123456');

  expect(await device.tokenStore.read()).toBe('new-token');
});

it('five digits use up no try', async () => {
  const { server } = await open();

  await type('12345');

  expect(server.sent('POST /auth/verify')).toEqual([]);
});

it.each([0, 2])('a code pasted into cell %i is sent whole, once', async (cell) => {
  const { server } = await open();
  await type('9'.repeat(cell));

  fireEvent.changeText(cells()[cell], '123456');
  await wait();

  expect(server.sent('POST /auth/verify')).toEqual([{ phone, code: '123456' }]);
});

it('a wrong code says so', async () => {
  await open(WRONG);

  await type('000000');

  expect(screen.getByText('Wrong code')).toBeOnTheScreen();
});

it('a wrong code empties the cells', async () => {
  await open(WRONG);

  await type('000000');

  expect(cells().map((cell) => cell.props.value)).toEqual(['', '', '', '', '', '']);
});

it("a code that didn't reach the server is sent again without typing", async () => {
  const { server, device } = await open(UNREACHABLE);
  await type('123456');
  server.reply({ 'POST /auth/verify': ACCEPTED });

  await tap('Retry');

  expect(await device.tokenStore.read()).toBe('new-token');
});

it("a new code can't be asked for within 30 seconds", async () => {
  await open();

  await wait(29_000);

  expect(screen.getByRole('button', { name: 'Send a new code in 1 s' })).toBeDisabled();
});

it('a new code can be asked for after 30 seconds', async () => {
  const { server } = await open();
  await wait(30_000);

  await tap('Send a new code');

  expect(server.sent('POST /auth/otp')).toEqual([{ phone }]);
});
