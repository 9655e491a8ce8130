import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.ts';
import { OldCodesSweep } from './old-codes.sweep.ts';
import { ProfileController } from './profile.controller.ts';
import { RequestRateGuard } from './request-rate.guard.ts';
import { Sessions } from './sessions.service.ts';
import { SignInCodes } from './sign-in-codes.service.ts';
import { SignInController } from './sign-in.controller.ts';
import { Users } from './users.service.ts';

@Module({
  controllers: [SignInController, ProfileController],
  providers: [
    Users,
    Sessions,
    SignInCodes,
    OldCodesSweep,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RequestRateGuard },
  ],
  exports: [Users, Sessions],
})
export class AccountsModule {}
