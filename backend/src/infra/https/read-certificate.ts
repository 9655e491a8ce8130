import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { OperatorError } from '../../common/errors/operator.error.ts';
import type { ProductionConfig } from '../../config/production.config.ts';

/** The certificate and key to serve TLS with, or nothing where a proxy does that. */
export function readCertificate({ tlsCertFile, tlsKeyFile }: ProductionConfig) {
  if (!tlsCertFile || !tlsKeyFile) return undefined;
  try {
    const pair = { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    const reason = (error as Error).message;
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM pair (${reason}).`);
  }
}
