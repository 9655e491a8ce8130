import { AccountsModule } from '@homebell/backend/modules/accounts/accounts.module';
import { Module } from '@nestjs/common';
import { DevController } from './dev.controller.ts';
import { TestUsers } from './test-users.service.ts';

@Module({
  imports: [AccountsModule],
  controllers: [DevController],
  providers: [TestUsers],
  exports: [TestUsers],
})
export class DevModule {}
