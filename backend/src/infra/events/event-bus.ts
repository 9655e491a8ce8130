import { EventEmitter } from 'node:events';
import type { OwnRecords, SupportQueue } from '@homebell/domain';
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import type { EntityManager } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Config } from '../../config/config.ts';
import { queryPrepared } from '../database/query-prepared.ts';
import { packEvents, unpackEvents } from './pack-events.ts';
import type { ServerEvents } from './server-events.ts';

const CHANNEL = 'homebell';
const RECONNECT_DELAY_MS = 500;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;

const NOTIFY = {
  name: 'notify',
  text: 'SELECT pg_notify($1, message) FROM unnest($2::text[]) AS message',
};

interface HeardEvents extends ServerEvents {
  /** The bus is back after a gap, in which events may have been missed. */
  resumed: undefined;
}

/** Carries events to every server, this one included, through LISTEN and NOTIFY. */
@Injectable()
export class EventBus implements OnModuleInit, OnApplicationShutdown {
  private readonly emitter = new EventEmitter();
  private listener?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly config: Config) {}

  /** The event goes out when `tx` commits, and never if it rolls back. */
  async publish<Name extends keyof ServerEvents>(
    tx: EntityManager,
    name: Name,
    payload: ServerEvents[Name],
  ): Promise<void> {
    await this.publishAll(tx, name, [payload]);
  }

  /** Publishes any number of events, in order, with one query. */
  async publishAll<Name extends keyof ServerEvents>(
    tx: EntityManager,
    name: Name,
    payloads: ServerEvents[Name][],
  ): Promise<void> {
    if (payloads.length === 0) return;
    await queryPrepared(tx, NOTIFY, [CHANNEL, packEvents(name, payloads)]);
  }

  /** Tells every open console to read a queue again. */
  async refreshQueue(tx: EntityManager, queue: SupportQueue): Promise<void> {
    await this.publish(tx, 'toAgents', { frame: { event: 'queue.changed', data: { queue } } });
  }

  /** Tells a user's open apps to read some of their records again. */
  async refreshUser(tx: EntityManager, userId: string, records: OwnRecords): Promise<void> {
    const frame = { event: 'records.changed' as const, data: { records } };
    await this.publish(tx, 'toUser', { userId, frame });
  }

  on<Name extends keyof HeardEvents>(
    name: Name,
    handle: (payload: HeardEvents[Name]) => void | Promise<void>,
  ): void {
    const run = async (payload: HeardEvents[Name]) => handle(payload);
    this.emitter.on(name, (payload: HeardEvents[Name]) => {
      run(payload).catch((error: unknown) => logFailure(name, error));
    });
  }

  async onModuleInit(): Promise<void> {
    await this.listen();
  }

  async onApplicationShutdown(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    await this.listener?.removeAllListeners('end').end();
  }

  private async listen(): Promise<void> {
    const listener = new pg.Client({
      connectionString: this.config.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    });
    this.listener = listener;
    listener.on('notification', ({ payload = '' }) => {
      const [name, ...payloads] = unpackEvents(payload);
      for (const each of payloads) this.emitter.emit(name, each);
    });
    listener.on('error', (error) => logFailure(EventBus.name, error));
    // A failed attempt to connect ends too, so this retries until PostgreSQL is back.
    listener.once('end', () => this.reconnectSoon());
    await listener.connect();
    await listener.query(`LISTEN ${CHANNEL}`);
  }

  private reconnectSoon(): void {
    this.reconnectTimer = setTimeout(() => {
      this.listen().then(
        () => this.emitter.emit('resumed'),
        (error: unknown) => logFailure(EventBus.name, error),
      );
    }, RECONNECT_DELAY_MS);
  }
}
