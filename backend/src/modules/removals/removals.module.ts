import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { PackagesModule } from '../packages/packages.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { DeletionRequests } from './accounts/deletion-requests.service.ts';
import { DeletionController } from './accounts/deletion.controller.ts';
import { ErasureSweep } from './accounts/erasure.sweep.ts';
import { ChildRemovalsController } from './children/child-removals.controller.ts';
import { ChildRemovals } from './children/child-removals.service.ts';
import { PlaceChangesController } from './places/place-changes.controller.ts';
import { PlaceChanges } from './places/place-changes.service.ts';

@Module({
  imports: [AccountsModule, ChatModule, DispatchModule, PackagesModule, RidesModule],
  controllers: [ChildRemovalsController, PlaceChangesController, DeletionController],
  providers: [ChildRemovals, PlaceChanges, DeletionRequests, ErasureSweep],
})
export class RemovalsModule {}
