import { serverNow } from '@homebell/client';
import type { DriverStep, LatLng, StepKind } from '@homebell/domain';

/** A step that is tapped now, at this position. */
export function stepAt({ lat, lng }: LatLng, kind: StepKind): DriverStep {
  return { kind, lat, lng, at: serverNow().toISOString() };
}
