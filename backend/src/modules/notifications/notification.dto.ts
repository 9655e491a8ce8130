import {
  MUTABLE_NOTIFICATION_KINDS,
  type MutableNotificationKind,
  type NotificationSettings,
  PUSH_PLATFORMS,
  type PushToken,
  TEXT_RULES,
} from '@homebell/domain';
import { ChoiceField, TextField } from '../../common/input/field.decorators.ts';

export class NotificationSettingsDto implements NotificationSettings {
  @ChoiceField(MUTABLE_NOTIFICATION_KINDS, {
    list: { min: 0, max: MUTABLE_NOTIFICATION_KINDS.length },
  })
  mutedKinds!: MutableNotificationKind[];
}

export class PushTokenDto implements PushToken {
  @TextField(TEXT_RULES.reference)
  token!: string;

  @ChoiceField(PUSH_PLATFORMS)
  platform!: PushToken['platform'];
}
