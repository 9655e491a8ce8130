import { useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { childrenApi } from './children.api.ts';

export const useChildren = () => useQuery({ queryKey: ['children'], queryFn: childrenApi.list });

export const useAddChild = () => useWrite(childrenApi.add, ['children']);

export const useEditChild = () => useWrite(childrenApi.edit, ['children', 'rides']);

export const useSetChildPhoto = () => useWrite(childrenApi.setPhoto, ['children', 'rides']);

export const useRemoveChildPhoto = () => useWrite(childrenApi.removePhoto, ['children', 'rides']);

export const useRemoveChild = () => useWrite(childrenApi.remove, ['children', 'rides', 'packages']);
