import { t } from 'i18next';

/** "350 m" or "1.2 km". Tens of metres can be read at a glance, where single ones flicker. */
export function describeDistance(exactMetres: number, round = Math.round): string {
  const metres = round(exactMetres / 10) * 10;
  if (metres < 1000) return t('driverRide.metres', { metres });
  return t('driverRide.km', { km: (metres / 1000).toFixed(1) });
}
