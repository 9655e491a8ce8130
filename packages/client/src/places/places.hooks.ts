import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { placesApi } from './places.api.ts';

export const usePlaces = () => useQuery({ queryKey: ['places'], queryFn: placesApi.list });

export const useAddressSearch = (text: string) =>
  useQuery({
    queryKey: ['places', 'search', text],
    queryFn: async () => (await placesApi.search(text)).items,
    enabled: text.trim() !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useAddPlace = () => useWrite(placesApi.add, ['places']);

export const useEditPlace = () => useWrite(placesApi.edit, ['places', 'packages', 'rides']);

export const useRemovePlace = () => useWrite(placesApi.remove, ['places', 'children']);
