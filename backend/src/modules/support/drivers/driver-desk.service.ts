import { type Page, type SupportDriver, type SupportDriverDetail, toE164 } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { mapPage, readPage } from '../../../common/paging/read-page.ts';
import { Area } from '../../area/area.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { presentDriver } from '../../drivers/driver.view.ts';
import { Drivers } from '../../drivers/drivers.service.ts';
import { FileLinks } from '../../files/file-links.service.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { presentContact } from '../contact.view.ts';
import { containing } from '../containing.ts';
import type { DriverFilterDto } from '../support.dto.ts';
import { VERDICT_ACTIONS } from './verdicts.service.ts';
import { versionOf } from './version-of.ts';

/** Each branch has an index of its own. The driver-search migration defines `folded`. */
const MATCHES_SEARCH = `driver.id = ANY(ARRAY(
  SELECT id FROM users WHERE phone = :phone
  UNION SELECT id FROM users WHERE role = 'driver' AND folded(name) LIKE folded(:pattern)
  UNION SELECT id FROM drivers WHERE folded(vehicle ->> 'plate') LIKE folded(:pattern)
))`;

@Injectable()
export class DriverDesk {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly drivers: Drivers,
    private readonly links: FileLinks,
    private readonly actions: AgentActions,
  ) {}

  /** Those awaiting review come longest-waiting first. `q` is a phone, or part of a name or plate. */
  async list({ status, q, ...request }: DriverFilterDto): Promise<Page<SupportDriver>> {
    const query = this.db
      .createQueryBuilder(DriverEntity, 'driver')
      .innerJoinAndSelect('driver.user', 'user');
    if (status) query.andWhere({ verificationStatus: status });
    if (q) {
      const phone = toE164(q, this.area.country);
      query.andWhere(MATCHES_SEARCH, { phone, pattern: containing(q) });
    }

    const direction = status === 'pending' ? 'ASC' : 'DESC';
    const page = await readPage(query, { by: 'submittedAt', direction }, request);
    return mapPage(page, (driver) => this.present(driver));
  }

  async read(id: string): Promise<SupportDriverDetail> {
    const driver = await this.drivers.read(id);
    return {
      ...this.present(driver),
      documents: await this.drivers.documentsOf(driver),
      version: versionOf(driver, driver.user.name),
      actions: await this.actions.takenOn(id, Object.values(VERDICT_ACTIONS)),
    };
  }

  private present(driver: DriverEntity): SupportDriver {
    return {
      ...presentDriver(driver, this.links),
      id: driver.id,
      contact: presentContact(driver.user),
      submittedAt: driver.submittedAt.toISOString(),
    };
  }
}
