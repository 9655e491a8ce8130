import type {
  CancellationConsent,
  CancellationPreview,
  MakeUpRideInput,
  Package,
  PackageInput,
  PackageQuote,
  PackageStatement,
  RenewalChoice,
  RideDetail,
} from '@homebell/domain';
import { http } from '../connection/http.ts';

export const packagesApi = {
  listCurrent: () => http.getAll<Package>('/packages', { phase: 'current' }),
  read: (id: string) => http.get<Package>(`/packages/${id}`),
  statement: (id: string) => http.get<PackageStatement>(`/packages/${id}/statement`),
  quote: (input: PackageInput) => http.post<PackageQuote>('/packages/quote', input),
  order: (input: PackageInput) => http.post<Package>('/packages', input),
  /** Refused once the package is paid for. */
  discard: (id: string) => http.delete(`/packages/${id}`),
  bookMakeUp: ({ packageId, ...input }: MakeUpRideInput & { packageId: string }) =>
    http.post<RideDetail>(`/packages/${packageId}/make-up-rides`, input),
  setRenewal: ({ id, ...choice }: RenewalChoice & { id: string }) =>
    http.put<Package>(`/packages/${id}/renewal`, choice),
  /** Gives the unpaid package of the period in `renewalProblem`. Paying its order renews. */
  renewNow: (id: string) => http.post<Package>(`/packages/${id}/renew`),
  cancellationCost: (id: string) => http.get<CancellationPreview>(`/packages/${id}/cancellation`),
  cancel: ({ id, ...consent }: CancellationConsent & { id: string }) =>
    http.post(`/packages/${id}/cancel`, consent),
};
