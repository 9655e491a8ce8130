import type { RideSos, SosEvent } from '@homebell/domain';
import type { SosEntity } from './sos.entity.ts';

export function presentSos(sos: SosEntity): SosEvent {
  const { id, rideId, raisedBy, status, agentId } = sos;
  const { lat, lng } = sos.phonePosition ?? sos.carPosition ?? { lat: null, lng: null };
  return { id, rideId, raisedBy, lat, lng, at: sos.at.toISOString(), status, agentId };
}

export function presentRideSos({ id, rideId, raisedBy, status, at }: SosEntity): RideSos {
  return { id, rideId, raisedBy, status, at: at.toISOString() };
}
