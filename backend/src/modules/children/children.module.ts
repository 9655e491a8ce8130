import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { ChildrenController } from './children.controller.ts';
import { Children } from './children.service.ts';

@Module({ imports: [FilesModule], controllers: [ChildrenController], providers: [Children] })
export class ChildrenModule {}
