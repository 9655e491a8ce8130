import type { Child, ChildInput } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const childrenApi = {
  list: () => http.getAll<Child>('/children'),
  add: (input: ChildInput) => http.post<Child>('/children', input),
  edit: ({ id, ...changes }: Partial<ChildInput> & { id: string }) =>
    http.patch<Child>(`/children/${id}`, changes),
  /** The form holds the image as `photo`. */
  setPhoto: ({ id, form }: { id: string; form: FormData }) =>
    http.upload<Child>(`/children/${id}/photo`, form),
  removePhoto: (id: string) => http.delete(`/children/${id}/photo`),
  remove: (id: string) => http.delete(`/children/${id}`),
};
