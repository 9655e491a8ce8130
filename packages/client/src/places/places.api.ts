import type { Address, Page, Place, PlaceInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const placesApi = {
  list: () => http.getAll<Place>('/places'),
  search: (q: string) => http.get<Page<Address>>('/places/search', { q }),
  add: (input: PlaceInput) => http.post<Place>('/places', input),
};
