import type { Address, Page, Place, PlaceInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const placesApi = {
  list: () => http.getAll<Place>('/places'),
  search: (q: string) => http.get<Page<Address>>('/places/search', { q }),
  add: (input: PlaceInput) => http.post<Place>('/places', input),
  edit: ({ id, ...address }: Address & { id: string }) =>
    http.patch<Place>(`/places/${id}`, address),
  remove: (id: string) => http.delete(`/places/${id}`),
};
