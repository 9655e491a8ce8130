import type { NextStep, Ride } from '@homebell/domain';
import type { Fix } from '../../device/device.types.ts';

export interface DrivingProps {
  /** With the steps that are still waiting on this phone. */
  ride: Ride;
  next: NextStep;
  /** Null while the phone doesn't know where it is. */
  fix: Fix | null;
}
