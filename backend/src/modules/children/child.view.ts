import type { Child } from '@homebell/domain';
import type { FileLinks } from '../files/file-links.service.ts';
import type { ChildEntity } from './child.entity.ts';

export function presentChild(child: ChildEntity, links: FileLinks): Child {
  const { id, parentId, name, birthDate, schoolPlaceId, notes, colorIndex } = child;
  const photoUrl = links.urlOf(child.photoFileId);
  return { id, parentId, name, birthDate, schoolPlaceId, notes, colorIndex, photoUrl };
}
