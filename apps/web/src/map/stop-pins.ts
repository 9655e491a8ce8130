import type { SharedStop } from '@homebell/domain';
import type { MapPin } from './map.types.ts';

export const nameOfStop = ({ kind, order }: SharedStop) =>
  ({ pickup: 'Pickup', stop: `Stop ${order}`, dropoff: 'Drop-off' })[kind];

export function pinOfStop(stop: SharedStop): MapPin {
  const { lat, lng, kind } = stop;
  return { lat, lng, label: nameOfStop(stop), tone: 'action', isFilled: kind === 'dropoff' };
}
