import type { Child, Page } from '@homebell/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
  UploadedFile,
} from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { PageDto } from '../../common/paging/page.dto.ts';
import { mapPage } from '../../common/paging/read-page.ts';
import { FileLinks } from '../files/file-links.service.ts';
import { PORTRAIT_SIDE_PIXELS, prepareImage } from '../files/prepare-image.ts';
import { TakesUpload, type Upload } from '../files/upload.decorator.ts';
import { ChildChangesDto, ChildDto } from './child.dto.ts';
import { presentChild } from './child.view.ts';
import { Children } from './children.service.ts';

@Controller('children')
@Allow('parent')
export class ChildrenController {
  constructor(
    private readonly children: Children,
    private readonly links: FileLinks,
  ) {}

  @Get()
  async list(@Caller() parent: Member, @Query() page: PageDto): Promise<Page<Child>> {
    const children = await this.children.list(parent.id, page);
    return mapPage(children, (child) => presentChild(child, this.links));
  }

  @Post()
  async add(@Caller() parent: Member, @Body() input: ChildDto): Promise<Child> {
    return presentChild(await this.children.add(parent.id, input), this.links);
  }

  @Patch(':id')
  async edit(
    @Caller() parent: Member,
    @IdParam('child') id: string,
    @Body() changes: ChildChangesDto,
  ): Promise<Child> {
    return presentChild(await this.children.edit(parent.id, id, changes), this.links);
  }

  @Put(':id/photo')
  @TakesUpload('photo')
  async setPhoto(
    @Caller() parent: Member,
    @IdParam('child') id: string,
    @UploadedFile() upload: Upload,
  ): Promise<Child> {
    const photo = await prepareImage(upload, PORTRAIT_SIDE_PIXELS);
    return presentChild(await this.children.setPhoto(parent.id, id, photo), this.links);
  }

  @Delete(':id/photo')
  async removePhoto(@Caller() parent: Member, @IdParam('child') id: string): Promise<Child> {
    return presentChild(await this.children.setPhoto(parent.id, id, null), this.links);
  }
}
