import type { IncomingMessage } from 'node:http';
import { BlockList, isIPv4 } from 'node:net';
import { TLSSocket } from 'node:tls';
import type { ErrorReply } from '@homebell/domain';
import { HttpStatus } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';

const HTTPS_REQUIRED: ErrorReply = {
  error: { code: 'httpsRequired', message: 'Homebell answers only over https.' },
};

const familyOf = (address: string) => (isIPv4(address) ? 'ipv4' : 'ipv6');

function listOf(subnets: string[]): BlockList {
  const list = new BlockList();
  for (const subnet of subnets) {
    const [address = '', bits] = subnet.split('/');
    if (bits) list.addSubnet(address, Number(bits), familyOf(address));
    else list.addAddress(address, familyOf(address));
  }
  return list;
}

/** Refuses requests and sockets that weren't encrypted, to this server or to a declared proxy. */
export function requireHttps(app: NestExpressApplication, trustedProxies: string[]): void {
  const proxies = listOf(trustedProxies);
  const isProxy = (address = '') => proxies.check(address, familyOf(address));
  const isEncrypted = ({ socket, headers }: IncomingMessage) =>
    socket instanceof TLSSocket ||
    (isProxy(socket.remoteAddress) && /^(https|wss)$/.test(String(headers['x-forwarded-proto'])));

  const guard: RequestHandler = (request, response, next) => {
    // A proxy's own health check forwards nothing.
    const isHealthCheck = request.path === '/health' && isProxy(request.socket.remoteAddress);
    if (isEncrypted(request) || isHealthCheck) next();
    else response.status(HttpStatus.FORBIDDEN).json(HTTPS_REQUIRED);
  };

  app.set('trust proxy', isProxy);
  app.use(guard);
  app.getHttpServer().prependListener('upgrade', (request, socket) => {
    if (!isEncrypted(request)) socket.destroy();
  });
}
