import type { AreaManifest, LatLng } from '@homebell/domain';
import { Banner } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SettingsBanner, useArea } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import type { Locator } from '../../device/device.types.ts';

async function findMe(locator: Locator, [west, south, east, north]: AreaManifest['bounds']) {
  if ((await locator.request('whileUsing')) !== 'granted') return 'locationRefused';
  const fix = await locator.current();
  if (!fix) return 'locationUnknown';
  const { lat, lng } = fix;
  const isInside = lng >= west && lng <= east && lat >= south && lat <= north;
  return isInside ? { lat, lng } : 'locationOutside';
}

/** Location is optional for a parent, so each setback points back to typing the address. */
export function useMyLocation(onFound: (point: LatLng) => void) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { bounds } = useArea();
  const { mutate, data, isPending } = useMutation({ mutationFn: () => findMe(location, bounds) });

  function locate() {
    mutate(undefined, {
      onSuccess(result) {
        if (typeof result !== 'string') onFound(result);
      },
    });
  }

  const Setback = data === 'locationRefused' ? SettingsBanner : Banner;
  const setback = typeof data === 'string' && <Setback message={t(`places.search.${data}`)} />;
  return { locate, isLocating: isPending, setback };
}
