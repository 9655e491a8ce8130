import { createHash, randomBytes } from 'node:crypto';

/** URL-safe, and valid as a WebSocket subprotocol. */
export const newSecretToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
