import { applyDecorators, type Type as Class, UseInterceptors } from '@nestjs/common';
import { FileFieldsInterceptor, FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes, ApiExtraModels, getSchemaPath } from '@nestjs/swagger';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const TEXT_LIMITS = { fields: 20, fieldSize: 1024, fieldNestingDepth: 0 };
const FILE_SCHEMA = { type: 'string', format: 'binary' };

/** What `@UploadedFile()` gives. Undefined when the form holds no file. */
export type Upload = { buffer: Buffer } | undefined;

/** What `@UploadedFiles()` gives. */
export type Uploads<Field extends string> = Partial<Record<Field, Upload[]>> | undefined;

/** The route takes a multipart form with one file, under `field`. */
export const TakesUpload = (field: string) =>
  applyDecorators(
    UseInterceptors(
      FileInterceptor(field, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { properties: { [field]: FILE_SCHEMA } } }),
  );

/** The route takes a multipart form with a DTO's fields, and at most one file under each name. */
export function TakesForm(dto: Class, names: readonly string[]) {
  const fields = names.map((name) => ({ name, maxCount: 1 }));
  const limits = { ...TEXT_LIMITS, fileSize: MAX_UPLOAD_BYTES, files: names.length };
  const properties = Object.fromEntries(names.map((name) => [name, FILE_SCHEMA]));
  return applyDecorators(
    UseInterceptors(FileFieldsInterceptor(fields, { limits })),
    ApiConsumes('multipart/form-data'),
    ApiExtraModels(dto),
    ApiBody({ schema: { allOf: [{ $ref: getSchemaPath(dto) }, { properties }] } }),
  );
}
