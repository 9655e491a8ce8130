import type { Receipt } from '@homebell/domain';
import { Controller, Get, StreamableFile } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { Config } from '../../../config/config.ts';
import { Receipts } from './receipts.service.ts';

@Controller('payments/:id')
@Allow('parent')
export class ReceiptsController {
  constructor(
    private readonly config: Config,
    private readonly receipts: Receipts,
  ) {}

  @Get('receipt')
  read(@Caller() parent: Member, @IdParam('receipt') paymentId: string): Promise<Receipt> {
    return this.receipts.read(parent.id, paymentId);
  }

  @Get('receipt.pdf')
  async print(
    @Caller() parent: Member,
    @IdParam('receipt') paymentId: string,
  ): Promise<StreamableFile> {
    const receipt = await this.receipts.read(parent.id, paymentId);
    // On first use, since the drawing library takes 40 MB.
    const { printReceipt } = await import('./print-receipt.ts');
    return new StreamableFile(printReceipt(receipt, this.config.supportPhone), {
      type: 'application/pdf',
      disposition: `attachment; filename="${receipt.receiptNo}.pdf"`,
    });
  }
}
