import { Module } from '@nestjs/common';
import { AddressesModule } from '../area/addresses/addresses.module.ts';
import { PlaceSearchController } from './place-search.controller.ts';
import { PlacesController } from './places.controller.ts';
import { Places } from './places.service.ts';

@Module({
  imports: [AddressesModule],
  controllers: [PlaceSearchController, PlacesController],
  providers: [Places],
})
export class PlacesModule {}
