import { DOCUMENT_KINDS, type DocumentKind } from '@homebell/domain';
import { ApiError, badInput } from '../../common/errors/api.error.ts';
import type { FileContent } from '../files/file.entity.ts';
import { PORTRAIT_SIDE_PIXELS, prepareImage } from '../files/prepare-image.ts';
import type { Uploads } from '../files/upload.decorator.ts';

export type NewDocuments = Partial<Record<DocumentKind, FileContent>>;

/** Enough to read the small print on a whole page. */
const DOCUMENT_SIDE_PIXELS = 2400;

const UNREADABLE: Record<DocumentKind, string> = {
  photo: "We can't read the photo of you. Use a JPEG, PNG or WebP.",
  licence: "We can't read the photo of your licence. Use a JPEG, PNG or WebP.",
  registration: "We can't read the registration document. Use a PDF, JPEG, PNG or WebP.",
};

/** Readers let a PDF's first line start anywhere within this many bytes. */
const PDF_HEAD_BYTES = 1024;

const isWholePdf = (bytes: Buffer) =>
  bytes.subarray(0, PDF_HEAD_BYTES).includes('%PDF-') && bytes.includes('%%EOF');

/** A file is judged by its bytes, whatever its name and type claim. */
async function prepareDocument(kind: DocumentKind, buffer: Buffer): Promise<FileContent> {
  if (kind === 'registration' && isWholePdf(buffer)) {
    return { contentType: 'application/pdf', bytes: buffer };
  }
  try {
    const sidePixels = kind === 'photo' ? PORTRAIT_SIDE_PIXELS : DOCUMENT_SIDE_PIXELS;
    return await prepareImage({ buffer }, sidePixels);
  } catch (error) {
    const isUnreadable = error instanceof ApiError && error.refusal.code !== 'tooLarge';
    throw isUnreadable ? badInput(UNREADABLE[kind], 'unreadableDocument') : error;
  }
}

/** One after another, as decoding a large photo takes a lot of memory. */
export async function prepareDocuments(uploads: Uploads<DocumentKind>): Promise<NewDocuments> {
  const documents: NewDocuments = {};
  for (const kind of DOCUMENT_KINDS) {
    const upload = uploads?.[kind]?.[0];
    if (upload) documents[kind] = await prepareDocument(kind, upload.buffer);
  }
  return documents;
}
