import type { Driver, DriverDocuments, LatLng, OnlineInput } from '@homebell/domain';
import { http } from '../connection/http.ts';
import { RequestError } from '../connection/request.error.ts';

function nullWithoutDocuments(error: unknown): null {
  if (RequestError.hasCode(error, 'notFound')) return null;
  throw error;
}

export const driversApi = {
  /** Null until the driver has sent their documents. */
  read: () => http.get<Driver>('/driver').catch(nullWithoutDocuments),
  setOnline: (input: OnlineInput) => http.put<Driver>('/driver/online', input),
  goOffline: () =>
    http.put<Driver>('/driver/online', { online: false }).catch(nullWithoutDocuments),
  refreshPosition: ({ lat, lng }: LatLng) => http.put('/driver/position', { lat, lng }),
  documents: () => http.get<DriverDocuments>('/driver/documents'),
  /** The form holds the `DriverDetails`, and each new file under its `DocumentKind`. */
  submitDocuments: (form: FormData) => http.upload<Driver>('/driver/documents', form),
};
