import { type AreaManifest, toE164 } from '@homebell/domain';
import { badInput } from '../../common/errors/api.error.ts';

/** A typed number in E.164. Without a country code, it is taken to be in the area's country. */
export function readPhone(typed: string, { country }: AreaManifest): string {
  const phone = toE164(typed, country);
  if (phone) return phone;
  const message = 'Check the phone number. One from abroad starts with + and its country code.';
  throw badInput(message, 'badPhone');
}
