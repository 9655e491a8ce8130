import type { LocalDate } from '../time/local-time.ts';

export const VERIFICATION_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export interface Vehicle {
  make: string;
  model: string;
  plate: string;
  seats: number;
}

/** What a family sees of a driver. */
export interface DriverCard {
  name: string;
  photoUrl: string | null;
  vehicle: Vehicle;
  /** To one decimal. Null until the first rating. */
  ratingAvg: number | null;
  ratingCount: number;
}

export interface Driver extends DriverCard {
  userId: string;
  licenceNo: string;
  licenceExpiry: LocalDate;
  verificationStatus: VerificationStatus;
  rejectReason: string | null;
  backgroundCheckDate: LocalDate | null;
  online: boolean;
}

export interface OnlineInput {
  online: boolean;
  lat?: number;
  lng?: number;
}
