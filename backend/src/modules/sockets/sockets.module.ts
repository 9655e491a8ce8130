import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { SharesModule } from '../shares/shares.module.ts';
import { TrackingModule } from '../tracking/tracking.module.ts';
import { AccountRooms } from './account-rooms.service.ts';
import { Admission } from './admission.service.ts';
import { Grants } from './grants.service.ts';
import { IncomingFrames } from './incoming-frames.service.ts';
import { RideRooms } from './ride-rooms.service.ts';
import { SocketServer } from './socket-server.ts';

@Module({
  imports: [AccountsModule, ChatModule, SharesModule, TrackingModule],
  providers: [SocketServer, Admission, Grants, RideRooms, AccountRooms, IncomingFrames],
})
export class SocketsModule {}
