import { createApp } from '@homebell/backend/create-app';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { publishOpenApi } from '@homebell/backend/publish-open-api';
import { add } from 'date-fns';
import { DataSource } from 'typeorm';
import { DevModule } from '../../dev/server/dev.module.ts';
import { callerOf } from './people.ts';

/** The real server on a loopback port. Its timed work runs only when a test asks. */
export class TestServer {
  constructor({ clock, sms, push, payments }) {
    Object.assign(this, { clock, sms, push, payments });
  }

  async start(config, { gateways, modules = [] } = {}) {
    const standIns = {
      clock: { useValue: this.clock },
      sms: { useValue: this.sms },
      push: { useValue: this.push },
      payments: { useValue: this.payments },
    };
    this.config = config;
    this.app = await createApp(
      config,
      { ...standIns, ...gateways },
      { modules: [DevModule, ...modules], logger: ['error'], forceCloseConnections: true },
    );
    publishOpenApi(this.app);
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    this.db = this.app.get(DataSource);
    this.stranger = callerOf(this);
  }

  stop() {
    return this.app.close();
  }

  runDueWork() {
    return this.app.get(Sweeper).catchUp();
  }

  moveClockTo(instant) {
    this.clock.jumpTo(instant);
    return this.runDueWork();
  }

  /** Takes a date-fns duration, such as `{ minutes: 15, seconds: 1 }`. Days are 24 hours long. */
  moveClockBy({ days = 0, hours = 0, ...rest }) {
    return this.moveClockTo(add(this.clock.now(), { hours: days * 24 + hours, ...rest }));
  }
}
