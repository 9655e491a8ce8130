import type { Clock } from '@homebell/backend/infra/clock/clock';
import { takeTurn } from '@homebell/backend/infra/database/locks';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';

/** Runs at the real pace, some way ahead. The database keeps its lead, so it never goes back. */
@Injectable()
export class JumpingClock implements Clock, OnModuleInit {
  private leadMs = 0;

  constructor(private readonly db: DataSource) {}

  async onModuleInit(): Promise<void> {
    const [last] = await this.db.transaction(async (tx) => {
      await takeTurn(tx, 'dev clock');
      await tx.query('CREATE TABLE IF NOT EXISTS dev_clock_leads (ms bigint NOT NULL)');
      return tx.query<{ ms: number | null }[]>('SELECT max(ms) AS ms FROM dev_clock_leads');
    });
    this.leadMs = last?.ms ?? 0;
  }

  now(): Date {
    return new Date(Date.now() + this.leadMs);
  }

  async jumpTo(instant: Date): Promise<void> {
    this.leadMs = Math.max(this.leadMs, instant.getTime() - Date.now());
    await this.db.query('INSERT INTO dev_clock_leads VALUES ($1)', [this.leadMs]);
  }
}
