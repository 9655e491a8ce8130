import {
  DOCUMENT_KINDS,
  type DocumentKind,
  type Driver,
  type DriverDocuments,
} from '@homebell/domain';
import { Body, Controller, Get, Put, UploadedFiles } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { presentDriver } from '../drivers/driver.view.ts';
import { Drivers } from '../drivers/drivers.service.ts';
import { FileLinks } from '../files/file-links.service.ts';
import { TakesForm, type Uploads } from '../files/upload.decorator.ts';
import { DriverDetailsDto } from './driver-details.dto.ts';
import { prepareDocuments } from './prepare-documents.ts';
import { Submissions } from './submissions.service.ts';

@Controller('driver/documents')
@Allow('driver')
export class DocumentsController {
  constructor(
    private readonly drivers: Drivers,
    private readonly submissions: Submissions,
    private readonly links: FileLinks,
  ) {}

  @Get()
  async read(@Caller() driver: Member): Promise<DriverDocuments> {
    return this.drivers.documentsOf(await this.drivers.read(driver.id));
  }

  /** Everything comes in one request, so a form that is refused or abandoned leaves no file behind. */
  @Put()
  @TakesForm(DriverDetailsDto, DOCUMENT_KINDS)
  async submit(
    @Caller() driver: Member,
    @Body() details: DriverDetailsDto,
    @UploadedFiles() uploads: Uploads<DocumentKind>,
  ): Promise<Driver> {
    await this.submissions.submit(driver.id, details, await prepareDocuments(uploads));
    return presentDriver(await this.drivers.read(driver.id), this.links);
  }
}
