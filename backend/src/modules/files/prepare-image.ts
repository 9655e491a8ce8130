import sharp from 'sharp';
import { badInput, tooLarge } from '../../common/errors/api.error.ts';
import type { FileContent } from './file.entity.ts';
import type { Upload } from './upload.decorator.ts';

export const PORTRAIT_SIDE_PIXELS = 640;
const MAX_MEGAPIXELS = 110;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

function refuseAsUnreadable(): never {
  throw badInput("That file isn't a photo we can read. Use a JPEG, PNG or WebP.", 'notAnImage');
}

/** Makes a photo upright and small. Encoding it afresh drops its metadata, GPS included. */
export async function prepareImage(upload: Upload, sidePixels: number): Promise<FileContent> {
  if (!upload?.buffer.length) throw badInput('Choose a photo to send.');

  const image = sharp(upload.buffer, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo may have at most ${MAX_MEGAPIXELS} megapixels.`);
  }

  const bytes = await image
    .autoOrient()
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);
  return { contentType: 'image/jpeg', bytes };
}
