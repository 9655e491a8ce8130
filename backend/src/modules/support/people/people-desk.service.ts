import { type Contact, type Page, type Ride, type RideFilter, toE164 } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, Not } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { notFound } from '../../../common/errors/api.error.ts';
import { mapPage, onlyPage, readPage } from '../../../common/paging/read-page.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { presentContact } from '../contact.view.ts';
import { containing } from '../containing.ts';
import type { SearchDto } from '../support.dto.ts';

/** Each branch has an index of its own. The driver-search migration defines `folded`. */
const MATCHES_SEARCH = `person.id = ANY(ARRAY(
  SELECT id FROM users WHERE role <> 'agent' AND phone = :phone
  UNION SELECT id FROM users WHERE role = 'parent' AND folded(name) LIKE folded(:pattern)
  UNION SELECT id FROM users WHERE role = 'driver' AND folded(name) LIKE folded(:pattern)
))`;

/** Finds the parent or driver who has phoned, and their rides. */
@Injectable()
export class PeopleDesk {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly rides: RideReader,
  ) {}

  /** Newest first. `q` is a phone, or part of a name. */
  async search({ q, ...request }: SearchDto): Promise<Page<Contact>> {
    if (!q) return onlyPage([]);
    const query = this.db
      .createQueryBuilder(UserEntity, 'person')
      .where(MATCHES_SEARCH, { phone: toE164(q, this.area.country), pattern: containing(q) });
    const page = await readPage(query, { by: 'createdAt', direction: 'DESC' }, request);
    return mapPage(page, presentContact);
  }

  async read(id: string): Promise<Contact> {
    const person = await this.db.manager.findOneBy(UserEntity, { id, role: Not('agent') });
    if (!person) throw notFound('person');
    return presentContact(person);
  }

  async ridesOf(agent: Member, id: string, filter: RideFilter): Promise<Page<Ride>> {
    const { items, nextCursor } = await this.rides.list(await this.read(id), filter);
    // A driver's own list hides the child of an ended ride, so the rides are read again as the agent.
    const ids = items.map((ride) => ride.id);
    const rides = await this.rides.readMany(agent, ids);
    return { items: rides.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), nextCursor };
  }
}
