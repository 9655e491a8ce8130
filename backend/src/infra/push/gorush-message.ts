import type { NoticeText, NotificationKind, PushToken } from '@homebell/domain';

const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const ANDROID_CHANNEL = 'rides';

export interface Push extends NoticeText {
  kind: NotificationKind;
  rideId: string | null;
}

/** One entry of a Gorush request, with its data where expo-notifications looks for it. */
export function toGorushMessage(phone: PushToken, push: Push, iosBundleId: string) {
  const { title, body: message, kind, rideId } = push;
  const about = { kind, rideId };
  const envelope = {
    tokens: [phone.token],
    platform: GORUSH_PLATFORMS[phone.platform],
    priority: 'high',
  };
  if (phone.platform === 'android') {
    const data = { title, message, body: JSON.stringify(about), channelId: ANDROID_CHANNEL };
    return { ...envelope, data };
  }
  const alert = { title, message, sound: 'default', push_type: 'alert' };
  return { ...envelope, ...alert, topic: iosBundleId, data: { body: about } };
}
