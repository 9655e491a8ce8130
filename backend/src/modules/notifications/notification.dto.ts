import {
  SILENCEABLE_KINDS,
  type SilenceableKind,
  type NotificationSettings,
  PUSH_PLATFORMS,
  type PushToken,
  TEXT_RULES,
} from '@homebell/domain';
import { ChoiceField, TextField } from '../../common/input/field.decorators.ts';

export class NotificationSettingsDto implements NotificationSettings {
  @ChoiceField(SILENCEABLE_KINDS, {
    list: { min: 0, max: SILENCEABLE_KINDS.length },
  })
  mutedKinds!: SilenceableKind[];
}

export class PushTokenDto implements PushToken {
  @TextField(TEXT_RULES.reference)
  token!: string;

  @ChoiceField(PUSH_PLATFORMS)
  platform!: PushToken['platform'];
}
