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
    // Without these two, Android shows nothing while the app is open.
    title,
    message,
  };
  if (phone.platform === 'android') {
    const data = { title, message, body: JSON.stringify(about), channelId: ANDROID_CHANNEL };
    const android = { priority: 'high', notification: { channel_id: ANDROID_CHANNEL } };
    return { ...envelope, android, data };
  }
  // Only a time-sensitive alert can pass a Focus, or escape the daily summary.
  const level = rideId ? 'time-sensitive' : 'active';
  const alert = { sound: 'default', push_type: 'alert', interruption_level: level };
  return { ...envelope, ...alert, topic: iosBundleId, data: { body: about } };
}
