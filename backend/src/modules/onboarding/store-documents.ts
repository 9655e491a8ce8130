import { DOCUMENT_KINDS, type DocumentKind } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { badInput } from '../../common/errors/api.error.ts';
import type { DriverEntity } from '../drivers/driver.entity.ts';
import { FileEntity } from '../files/file.entity.ts';
import type { NewDocuments } from './prepare-documents.ts';

type FileIds = Partial<Pick<DriverEntity, `${DocumentKind}FileId`>>;

const MISSING: Record<DocumentKind, string> = {
  photo: 'Add a photo of yourself.',
  licence: 'Add a photo of your licence.',
  registration: "Add your vehicle's registration document.",
};

/** Puts each document that differs from the one held in its place, and gives the new files' ids. */
export async function storeDocuments(
  tx: EntityManager,
  ownerId: string,
  held: FileIds,
  documents: NewDocuments,
): Promise<FileIds> {
  const replaced: FileIds = {};
  for (const kind of DOCUMENT_KINDS) {
    const column = `${kind}FileId` as const;
    const [heldId, document] = [held[column], documents[kind]];
    if (!heldId && !document) throw badInput(MISSING[kind], 'documentMissing');
    if (!document) continue;

    const old = heldId ? await tx.findOneBy(FileEntity, { id: heldId }) : null;
    if (old?.bytes.equals(document.bytes)) continue;
    if (old) await tx.delete(FileEntity, old.id);
    replaced[column] = (await tx.save(FileEntity, { ...document, ownerId })).id;
  }
  return replaced;
}
