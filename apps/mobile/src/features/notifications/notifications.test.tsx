import { act, screen } from '@testing-library/react-native';
import {
  aNotice,
  AREA,
  DRIVER_USER,
  fakeDevice,
  listOf,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { NoticeBell } from './notice-bell.tsx';
import { NotificationSettingsScreen } from './notification-settings.screen.tsx';
import { NotificationsScreen } from './notifications.screen.tsx';

const inbox = (...notices) => ({
  'GET /notifications': listOf(...notices),
  'POST /notifications/read': {},
});

describe('the list', () => {
  it('marks only unread notices as new', async () => {
    await renderScreen(NotificationsScreen, {
      api: inbox(aNotice(), aNotice({ id: 'older', read: true })),
    });

    expect(screen.getAllByLabelText('New')).toHaveLength(1);
  });

  it("gives days and times in the area's zone", async () => {
    const area = { ...AREA, timeZone: 'America/New_York' };

    await renderScreen(NotificationsScreen, {
      area,
      api: inbox(aNotice({ sentAt: '2027-03-15T01:30:00.000Z' })),
    });

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('21:30')).toBeOnTheScreen();
  });

  it('opens what a notice is about', async () => {
    const { currentRoute } = await renderScreen(NotificationsScreen, { api: inbox(aNotice()) });

    await tap('Ari was picked up');

    expect(currentRoute()).toEqual({ name: 'LiveRide', params: { rideId: 'ride-1' } });
  });

  it('counts as read when the user leaves it', async () => {
    const { server, navigation } = await renderScreen(NotificationsScreen, {
      api: inbox(aNotice()),
    });

    act(() => navigation.goBack());
    await wait();

    expect(server.sent('POST /notifications/read')).toHaveLength(1);
  });
});

it.each([
  [false, 'Notifications, some unread'],
  [true, 'Notifications'],
])('with read %s, the bell is called "%s"', async (read, name) => {
  await renderScreen(NoticeBell, { api: inbox(aNotice({ read })) });

  expect(screen.getByRole('button')).toHaveAccessibleName(name);
});

describe('the settings', () => {
  const open = (options = {}, saving = {}) =>
    renderScreen(NotificationSettingsScreen, {
      ...options,
      api: {
        'GET /notifications/settings': { mutedKinds: ['chat'] },
        'PUT /notifications/settings': saving,
      },
    });

  it('mute a kind beside those muted already', async () => {
    const { server } = await open();

    await tap('A package renews', 'switch');

    expect(server.sent('PUT /notifications/settings')).toEqual([
      { mutedKinds: ['chat', 'renewed'] },
    ]);
  });

  it('move a switch back and offer Retry when the save fails', async () => {
    await open({}, UNREACHABLE);

    await tap('A package renews', 'switch');

    expect(screen.getByRole('switch', { name: 'A package renews' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each(['SOS', 'No driver found'])('list "%s" with no switch', async (name) => {
    await open();

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name })).toBeNull();
  });

  it('give a driver only the switch for messages', async () => {
    await open({ user: DRIVER_USER });

    expect(screen.getByRole('switch')).toHaveTextContent('I get a message');
  });

  it("lead to the phone's Settings once alerts are refused", async () => {
    const device = fakeDevice();
    device.push.permission.mockResolvedValue('denied');
    await open({ device });

    await tap('Open Settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});
