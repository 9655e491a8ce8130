import { createHmac } from 'node:crypto';

/** A hash that only a holder of the key can make. */
export const sign = (text: string, secretKey: string) =>
  createHmac('sha256', secretKey).update(text).digest('hex');
