import { HttpStatus, Inject, Injectable } from '@nestjs/common';
import { Config } from '../../config/config.ts';
import { ProductionConfig } from '../../config/production.config.ts';
import type { SmsGateway } from './sms.gateway.ts';

const TIMEOUT_MS = 5000;
const ACCEPTED: number = HttpStatus.ACCEPTED;

/** Sends through the `sendsms` interface of the operator's Kannel. */
@Injectable()
export class KannelGateway implements SmsGateway {
  constructor(@Inject(Config) private readonly config: ProductionConfig) {}

  async send(phone: string, text: string): Promise<void> {
    const { kannelUrl, kannelUsername, kannelPassword, smsSender } = this.config;
    const url = new URL('/cgi-bin/sendsms', kannelUrl);
    url.search = new URLSearchParams({
      username: kannelUsername,
      password: kannelPassword,
      from: smsSender,
      to: phone,
      charset: 'UTF-8',
      text,
    }).toString();

    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    // The body stays out of the error, and so out of the log: it can name the receiver.
    await response.body?.cancel();
    if (response.status !== ACCEPTED) throw new Error(`Kannel answered ${response.status}.`);
  }
}
