import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import forge from 'node-forge';

const IP_ADDRESS_NAME = 7;

/** Writes a self-signed certificate for 127.0.0.1 into `dir`. */
export async function writeCertificate(dir) {
  const { pki, md } = forge;
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: 'Homebell test' }];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = addDays(new Date(), 1);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME, ip: '127.0.0.1' }] },
  ]);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());

  const pem = pki.certificateToPem(certificate);
  const files = { TLS_CERT_FILE: join(dir, 'cert.pem'), TLS_KEY_FILE: join(dir, 'key.pem') };
  await writeFile(files.TLS_CERT_FILE, pem);
  await writeFile(files.TLS_KEY_FILE, privateKey);
  return { pem, files };
}
