import type { Receipt } from '@homebell/domain';
import { Controller, Get, StreamableFile } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { Config } from '../../../config/config.ts';
import { Receipts } from './receipts.service.ts';

/** On first use, since it takes 40 MB. Inside a decorated method, tsc would leave the `.ts` as it is. */
const loadPrinter = () => import('./print-receipt.ts');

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
    const { printReceipt } = await loadPrinter();
    return new StreamableFile(printReceipt(receipt, this.config.supportPhone), {
      type: 'application/pdf',
      disposition: `attachment; filename="${receipt.receiptNo}.pdf"`,
    });
  }
}
