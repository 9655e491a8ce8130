import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { minutesToMilliseconds } from 'date-fns';
import { sign } from '../../common/access/sign.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import type { FileLinkDto } from './file-link.dto.ts';

const LINK_PERIOD_MS = minutesToMilliseconds(15);

/** Whoever is shown a link may open it, so give one only to those who may see the file. */
@Injectable()
export class FileLinks {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  /** A link stays the same for one period, so phones can cache it, and works for one more. */
  urlOf(fileId: string | null): string | null {
    if (!fileId) return null;
    const period = Math.floor(this.clock.now().getTime() / LINK_PERIOD_MS);
    const expires = (period + 2) * LINK_PERIOD_MS;
    const signature = this.signatureOf(fileId, expires);
    const path = `/files/${fileId}?expires=${expires}&signature=${signature}`;
    return new URL(path, this.config.publicUrl).href;
  }

  isValid(fileId: string, { expires, signature }: FileLinkDto): boolean {
    const expected = this.signatureOf(fileId, expires);
    const isOurs = timingSafeEqual(Buffer.from(signature), Buffer.from(expected));
    return isOurs && this.clock.now().getTime() <= expires;
  }

  private signatureOf(fileId: string, expires: number): string {
    return sign(`file ${fileId} ${expires}`, this.config.secretKey);
  }
}
