import { Module } from '@nestjs/common';
import { MapController } from './map.controller.ts';

@Module({ controllers: [MapController] })
export class MapModule {}
