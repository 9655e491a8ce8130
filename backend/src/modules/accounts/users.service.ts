import type { Role } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { ROW_LOCK, takeTurn } from '../../infra/database/locks.ts';
import { UserEntity } from './user.entity.ts';

interface NewUser {
  role: Role;
  phone: string;
  name: string;
}

@Injectable()
export class Users {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Signing up again in the same role at most updates the name, so a retry is harmless. */
  signUp({ role, phone, name }: NewUser): Promise<UserEntity> {
    return this.db.transaction(async (tx) => {
      await takeTurn(tx, `sign-up ${phone}`);
      const existing = await tx.findOne(UserEntity, { where: { phone }, lock: ROW_LOCK });
      if (existing && existing.role !== role) {
        const message = `This number is already registered, with the role of ${existing.role}.`;
        throw refused({ code: 'roleChosen', message });
      }
      // Agents check a driver's name, so it changes only where that sends them for review.
      if (existing?.role === 'driver') return existing;

      const fresh = { role, phone, createdAt: this.clock.now(), deletionRequestedAt: null };
      return tx.save(UserEntity, { ...(existing ?? fresh), name });
    });
  }

  read(id: string): Promise<UserEntity> {
    return this.db.manager.findOneByOrFail(UserEntity, { id });
  }
}
