import type { Page, SharedRide, ShareLink } from '@homebell/domain';
import { Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { notFound } from '../../common/errors/api.error.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { onlyPage } from '../../common/paging/read-page.ts';
import { SYSTEM } from '../rides/actor.ts';
import { RideReader } from '../rides/ride-reader.service.ts';
import { ShareLinks } from './share-links.service.ts';
import { presentSharedRide } from './shared-ride.view.ts';

@Controller()
export class SharesController {
  constructor(
    private readonly links: ShareLinks,
    private readonly rides: RideReader,
  ) {}

  @Post('rides/:id/shares')
  @Allow('parent')
  create(@Caller() parent: Member, @IdParam('ride') rideId: string): Promise<ShareLink> {
    return this.links.create(parent, rideId);
  }

  @Get('rides/:id/shares')
  @Allow('parent')
  async list(@Caller() parent: Member, @IdParam('ride') rideId: string): Promise<Page<ShareLink>> {
    return onlyPage(await this.links.list(parent, rideId));
  }

  @Delete('shares/:id')
  @Allow('parent')
  revoke(@Caller() parent: Member, @IdParam('link') id: string): Promise<ShareLink> {
    return this.links.revoke(parent, id);
  }

  @Get('shared-rides/:token')
  @Allow('anyone')
  async view(@Param('token') token: string): Promise<SharedRide> {
    const link = await this.links.findWorking(token);
    if (!link) throw notFound('ride');
    return presentSharedRide(await this.rides.read(SYSTEM, link.rideId));
  }
}
