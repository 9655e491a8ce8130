import { applyDecorators, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

/** What `@UploadedFile()` gives. Undefined when the form holds no file. */
export type Upload = { buffer: Buffer } | undefined;

/** The route takes a multipart form with one file, under `field`. */
export const TakesUpload = (field: string) =>
  applyDecorators(
    UseInterceptors(
      FileInterceptor(field, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { properties: { [field]: { type: 'string', format: 'binary' } } } }),
  );
