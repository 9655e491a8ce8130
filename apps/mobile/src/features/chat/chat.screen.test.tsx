import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { fakeSockets } from '../../../../../test/phone/fake-sockets.ts';
import {
  aDriverCard,
  AREA,
  aRide,
  fill,
  listOf,
  NOW,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { queryClient } from '../../common/session/session.ts';
import { ChatCourier } from './chat-courier.tsx';
import { RideChatScreen } from './ride-chat.screen.tsx';
import { SupportChatScreen } from './support-chat.screen.tsx';

const RIDE_SOCKET = '/ride/ride-1';
const FROM_DRIVER = {
  id: 'message-1',
  rideId: 'ride-1',
  authorId: 'driver-1',
  authorRole: 'driver',
  text: "I'm outside",
  sentAt: NOW,
};

let sockets;

beforeEach(() => {
  sockets = fakeSockets();
  focusManager.setFocused(true);
});

const ChatWithCourier = (props) => (
  <>
    <RideChatScreen {...props} />
    <ChatCourier />
  </>
);

async function openRideChat({ status = 'arrived', history = listOf() } = {}) {
  const api = {
    'GET /rides/ride-1': aRide({ status, driverId: 'driver-1', driver: aDriverCard() }),
    'GET /messages': history,
    'POST /messages/message-1/seen': {},
  };
  const opened = await renderScreen(ChatWithCourier, { params: { rideId: 'ride-1' }, api });
  await wait(200);
  return opened;
}

async function send(text) {
  await fill('Message', text);
  await tap('Send');
  return sockets.received('chat.send').at(-1);
}

it('a message is "Sending…" until it comes back', async () => {
  await openRideChat();

  await send(' On our way ');

  expect(screen.getByLabelText('You: On our way. Sending…')).toBeOnTheScreen();
});

it('a message that has come back shows once, with its time', async () => {
  await openRideChat();
  const sent = await send('On our way');

  await sockets.send(RIDE_SOCKET, 'chat.message', {
    ...FROM_DRIVER,
    ...sent,
    authorId: 'parent-1',
  });

  expect(screen.getByLabelText(/On our way/)).toHaveAccessibleName('You: On our way. 07:00');
});

it('unconfirmed messages go again on the next connection, in order and under the same ids', async () => {
  await openRideChat();
  const first = await send('one');
  await sockets.goDown();
  await send('two');

  sockets.comeBack();
  await wait(5000);

  expect(sockets.received('chat.send')).toMatchObject([first, first, { text: 'two' }]);
});

describe('a refused message', () => {
  let chat, sent;

  beforeEach(async () => {
    chat = await openRideChat();
    sent = await send('Hello');
    await sockets.send(RIDE_SOCKET, 'error', { about: sent.id, message: 'Wait a minute.' });
  });

  it('says why', () => {
    expect(screen.getByText('Not sent. Wait a minute.')).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    await tap('Retry');

    expect(sockets.received('chat.send')).toEqual([sent, sent]);
  });

  it('can only be removed once the ride has ended', async () => {
    chat.server.reply({ 'GET /rides/ride-1': aRide({ status: 'completed' }) });

    await act(() => queryClient.invalidateQueries({ queryKey: ['rides'] }));
    await wait();

    expect(screen.getByRole('button')).toHaveAccessibleName('Remove');
  });
});

it("writing doesn't hide that the earlier messages failed to load", async () => {
  await openRideChat({ history: UNREACHABLE });

  await send('Hello');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('a message that is both in the history and on the socket shows once', async () => {
  await openRideChat({ history: listOf(FROM_DRIVER) });

  await sockets.send(RIDE_SOCKET, 'chat.message', FROM_DRIVER);

  expect(screen.getAllByText("I'm outside")).toHaveLength(1);
});

it('a message that arrives on screen is reported as seen', async () => {
  const { server } = await openRideChat();

  await sockets.send(RIDE_SOCKET, 'chat.message', FROM_DRIVER);

  expect(server.sent('POST /messages/message-1/seen')).toHaveLength(1);
});

it('a message that arrives on a locked phone is not reported as seen', async () => {
  const { server } = await openRideChat();
  act(() => focusManager.setFocused(false));

  await sockets.send(RIDE_SOCKET, 'chat.message', FROM_DRIVER);

  expect(server.sent('POST /messages/message-1/seen')).toEqual([]);
});

it('what was typed is still there when the chat is opened again', async () => {
  const { unmount } = await openRideChat();
  await fill('Message', 'The gate code is');
  unmount();

  await openRideChat();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The gate code is');
});

it("a message that is too long can't be sent, and says so", async () => {
  await openRideChat();

  await fill('Message', 'x'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Keep this to 1000 characters or fewer.')).toBeOnTheScreen();
});

it("an ended ride's chat can be read but not written in", async () => {
  await openRideChat({ status: 'completed', history: listOf(FROM_DRIVER) });

  expect(screen.getByText("I'm outside")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it("a support chat that didn't load doesn't pass for an empty one", async () => {
  await renderScreen(SupportChatScreen, { api: { 'GET /messages': UNREACHABLE } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('support can be called from a conversation with them', async () => {
  const fromAgent = { ...FROM_DRIVER, rideId: null, authorId: 'agent-1', authorRole: 'agent' };
  const api = { 'GET /messages': listOf(fromAgent) };
  const { device } = await renderScreen(SupportChatScreen, { api });

  await tap('Call support');

  expect(device.call).toHaveBeenCalledWith(AREA.supportPhone);
});
