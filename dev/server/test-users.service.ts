import { Clock } from '@homebell/backend/infra/clock/clock';
import { readPhone } from '@homebell/backend/modules/accounts/read-phone';
import { Sessions } from '@homebell/backend/modules/accounts/sessions.service';
import { Users } from '@homebell/backend/modules/accounts/users.service';
import { Area } from '@homebell/backend/modules/area/area';
import { DriverEntity } from '@homebell/backend/modules/drivers/driver.entity';
import { addLocalDays, type SignIn, toWallTime, type VerificationStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { TestUserDto } from './dev.dto.ts';

const LICENCE_DAYS = 3650;

@Injectable()
export class TestUsers {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly users: Users,
    private readonly sessions: Sessions,
  ) {}

  /** Signs in without a code, making the user first if the number is new. */
  async signIn({ role, name, verificationStatus, ...typed }: TestUserDto): Promise<SignIn> {
    const phone = readPhone(typed.phone, this.area);
    const { id } = await this.users.signUp({ role, phone, name });
    if (role === 'driver') await this.ensureDriver(id, phone, verificationStatus ?? 'approved');
    return this.sessions.open(phone);
  }

  private async ensureDriver(id: string, phone: string, verificationStatus: VerificationStatus) {
    if (await this.db.manager.existsBy(DriverEntity, { id })) return;
    const submittedAt = this.clock.now();
    const today = toWallTime(submittedAt, this.area.timeZone).date;
    await this.db.manager.insert(DriverEntity, {
      id,
      licenceNo: `TEST${phone.slice(-8)}`,
      licenceExpiry: addLocalDays(today, LICENCE_DAYS),
      vehicle: { make: 'Toyota', model: 'Corolla', plate: `HB27 ${phone.slice(-3)}`, seats: 4 },
      submittedAt,
      verificationStatus,
      backgroundCheckDate: verificationStatus === 'approved' ? today : null,
    });
  }
}
