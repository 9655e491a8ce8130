import { Module } from '@nestjs/common';
import { RatingsController } from './ratings.controller.ts';
import { Ratings } from './ratings.service.ts';

@Module({ controllers: [RatingsController], providers: [Ratings] })
export class RatingsModule {}
