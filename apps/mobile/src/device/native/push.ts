import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Push, PushTap } from '../device.types.ts';
import { toPermission } from './permission.ts';

/** The server and the app's config name the same channel. */
const ANDROID_CHANNEL = 'rides';

/** Android shows no permission prompt, and no banner, until a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t('device.pushChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const push: Push = {
  permission: () => Notifications.getPermissionsAsync().then(toPermission),

  async request() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async token() {
    await createChannel();
    // It fails with no network, and on a phone without Google's services.
    const issued = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (!issued) return null;
    return { token: String(issued.data), platform: issued.type === 'ios' ? 'ios' : 'android' };
  },

  onTap(listener) {
    function deliver({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const { kind, rideId, packageId }: Partial<PushTap> = notification.request.content.data ?? {};
      if (kind) listener({ kind, rideId: rideId ?? null, packageId: packageId ?? null });
    }

    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) deliver(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
  },
};
