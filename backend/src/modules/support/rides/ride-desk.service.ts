import type { SupportRide } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { findRide } from '../../rides/find-ride.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { cancellingStrandsChild } from '../../rides/strands-child.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { presentContact } from '../contact.view.ts';

@Injectable()
export class RideDesk {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly reader: RideReader,
    private readonly actions: AgentActions,
  ) {}

  async read(agent: Member, id: string): Promise<SupportRide> {
    const { manager } = this.db;
    const ride = await findRide(manager, agent, id);
    const people = await manager.find(UserEntity, {
      where: { id: In([ride.parentId, ride.driverId]) },
      order: { role: 'DESC' },
    });
    return {
      ...(await this.reader.read(agent, id)),
      contacts: people.map(presentContact),
      strandsChild: await cancellingStrandsChild(
        manager,
        ride,
        this.clock.now(),
        this.area.timeZone,
      ),
      actions: await this.actions.takenOn(id),
    };
  }
}
