import type { RideType } from '@homebell/domain';
import type { IconName } from '@homebell/ui';

export const RIDE_TYPE_ICONS: Record<RideType, IconName> = {
  schoolAm: 'school-outline',
  schoolPm: 'home-outline',
  quick: 'car-outline',
};
