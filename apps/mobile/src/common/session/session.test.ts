import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { wait } from '../../../../../test/phone/actions.ts';
import { fakeDevice } from '../../device/device.fixtures.tsx';
import { endSession, restoreSession, useSessionStatus } from './session.ts';
import { createUserStore } from './user-store.ts';

describe('an app that was started before the phone was first unlocked', () => {
  async function startLockedThenOpen() {
    const locked = new Error('Locked');
    await AsyncStorage.setItem('outbox', JSON.stringify({ state: { unsent: 1 }, version: 0 }));
    AsyncStorage.getItem.mockRejectedValueOnce(locked).mockRejectedValueOnce(locked);
    focusManager.setFocused(false);
    const outbox = createUserStore('outbox', { unsent: 0 });
    await restoreSession({ read: jest.fn(async () => 'token').mockRejectedValueOnce(locked) });

    focusManager.setFocused(true);
    await wait();
    return outbox;
  }

  it('is signed in once it is opened', async () => {
    await startLockedThenOpen();

    expect(useSessionStatus.getState()).toBe('signedIn');
  });

  it('still has what was waiting to be sent', async () => {
    const outbox = await startLockedThenOpen();

    expect(outbox.getState()).toEqual({ unsent: 1 });
  });
});

it("the end of a session erases the user's notices and files from the phone", async () => {
  const device = fakeDevice();

  await endSession(device);

  expect(device.eraseTraces).toHaveBeenCalledTimes(1);
});
