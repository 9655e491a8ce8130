import type { LocalDate } from '../time/local-time.ts';
import type { Vehicle } from './driver.types.ts';

/** The registration is an image or a PDF, and the others are images. */
export const DOCUMENT_KINDS = ['photo', 'licence', 'registration'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export interface DriverDocument {
  url: string;
  isPdf: boolean;
}

export type DriverDocuments = Record<DocumentKind, DriverDocument | null>;

/** What a driver types. It is sent in one form with the files. */
export interface DriverDetails extends Vehicle {
  licenceNo: string;
  licenceExpiry: LocalDate;
}
