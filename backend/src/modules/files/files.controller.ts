import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../../common/access/allow.decorator.ts';
import { notFound } from '../../common/errors/api.error.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { FileLinkDto } from './file-link.dto.ts';
import { FileLinks } from './file-links.service.ts';
import { FileEntity } from './file.entity.ts';

@Controller('files')
export class FilesController {
  constructor(
    private readonly db: DataSource,
    private readonly links: FileLinks,
  ) {}

  @Get(':id')
  @Allow('anyone')
  async open(@IdParam('file') id: string, @Query() link: FileLinkDto): Promise<StreamableFile> {
    const file =
      this.links.isValid(id, link) && (await this.db.manager.findOneBy(FileEntity, { id }));
    if (!file) throw notFound('file');
    return new StreamableFile(file.bytes, { type: file.contentType });
  }
}
