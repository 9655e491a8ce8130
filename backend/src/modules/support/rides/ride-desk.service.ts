import type { Contact, SupportRide } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { findRide } from '../../rides/find-ride.ts';
import { RideEventEntity } from '../../rides/ride-event.entity.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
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
    return {
      ...(await this.reader.read(agent, id)),
      contacts: await this.contactsOf(ride),
      strandsChild: await cancellingStrandsChild(
        manager,
        [ride],
        this.clock.now(),
        this.area.timeZone,
      ),
      actions: await this.actions.takenOn(id),
    };
  }

  /** An earlier driver matters too: with no signal, they may have picked the child up anyway. */
  private async contactsOf({ id, parentId }: RideEntity): Promise<Contact[]> {
    const acceptances = await this.db.manager.find(RideEventEntity, {
      where: { rideId: id, status: 'assigned' },
      order: { id: 'DESC' },
    });
    const ids = [parentId, ...acceptances.map(({ actorId }) => actorId)];
    const people = await this.db.manager.findBy(UserEntity, { id: In(ids) });
    return people.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(presentContact);
  }
}
