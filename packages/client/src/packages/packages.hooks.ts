import type { PackageInput } from '@homebell/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { packagesApi } from './packages.api.ts';

export const usePackages = () =>
  useQuery({ queryKey: ['packages', 'current'], queryFn: packagesApi.listCurrent });

export const usePackage = (id: string | null) =>
  useQuery({ queryKey: ['packages', id], queryFn: id ? () => packagesApi.read(id) : skipToken });

export const usePackageStatement = (id: string) =>
  useQuery({ queryKey: ['packages', id, 'statement'], queryFn: () => packagesApi.statement(id) });

export const usePackageQuote = (input: PackageInput | null) =>
  useQuery({
    queryKey: ['quote', 'package', input],
    queryFn: input ? () => packagesApi.quote(input) : skipToken,
    gcTime: 0,
  });

export const usePackageCancellationCost = (id: string | null) =>
  useQuery({
    queryKey: ['packages', id, 'cancellation'],
    queryFn: id ? () => packagesApi.cancellationCost(id) : skipToken,
    gcTime: 0,
  });

export const useOrderPackage = () => useWrite(packagesApi.order, ['packages']);

export const useDiscardPackage = () => useWrite(packagesApi.discard, ['packages', 'payments']);

export const useBookMakeUpRide = () => useWrite(packagesApi.bookMakeUp, ['packages', 'rides']);

export const useSetRenewal = () => useWrite(packagesApi.setRenewal, ['packages', 'payments']);

export const useRenewNow = () => useWrite(packagesApi.renewNow, ['packages', 'payments']);

export const useCancelPackage = () =>
  useWrite(packagesApi.cancel, ['packages', 'rides', 'payments']);
