import { Module } from '@nestjs/common';
import { FileLinks } from './file-links.service.ts';
import { FilesController } from './files.controller.ts';

@Module({ controllers: [FilesController], providers: [FileLinks], exports: [FileLinks] })
export class FilesModule {}
