import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ErrorReply } from '@homebell/domain';
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from '@nestjs/common';
import { type AbstractHttpAdapter, HttpAdapterHost } from '@nestjs/core';
import { type WebSocket, WebSocketServer } from 'ws';
import { type ApiError, unavailable } from '../../common/errors/api.error.ts';
import { toApiError } from '../../common/errors/error.filter.ts';
import { AccountRooms } from './account-rooms.service.ts';
import { Admission } from './admission.service.ts';
import { Grants } from './grants.service.ts';
import { IncomingFrames } from './incoming-frames.service.ts';
import { Peer } from './peer.ts';
import { RideRooms } from './ride-rooms.service.ts';

const MAX_FRAME_BYTES = 16 * 1024;
const GOING_AWAY_CODE = 1001;

function refuseHandshake(stream: Duplex, { status, refusal }: ApiError): void {
  const body = JSON.stringify({ error: refusal } satisfies ErrorReply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end([...head, '', body].join('\r\n'), () => stream.destroy());
}

/** Serves `/ride/:id` and `/account` on the HTTP server's own port. */
@Injectable()
export class SocketServer implements OnModuleInit, BeforeApplicationShutdown {
  // Its answer names the first subprotocol offered, so the token is never echoed.
  private readonly server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
  });
  private isStopping = false;

  constructor(
    private readonly http: HttpAdapterHost<AbstractHttpAdapter<Server>>,
    private readonly admission: Admission,
    private readonly grants: Grants,
    private readonly rideRooms: RideRooms,
    private readonly accountRooms: AccountRooms,
    private readonly frames: IncomingFrames,
  ) {}

  onModuleInit(): void {
    this.http.httpAdapter.getHttpServer().on('upgrade', (request, stream, head) => {
      if (stream.destroyed) return;
      stream.on('error', () => stream.destroy());
      this.upgrade(request, stream, head).catch((error: unknown) => {
        refuseHandshake(stream, toApiError(error));
      });
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    const peers = this.grants.everyone();
    await Promise.all(peers.map((peer) => peer.close(GOING_AWAY_CODE, 'Server stopping')));
  }

  private async upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const pass = await this.admission.admit(request);
    if (this.isStopping) throw unavailable('This server is stopping. Please try again.');
    this.grants.requireUsable(pass.grantId);
    this.server.handleUpgrade(request, stream, head, (socket) => {
      this.welcome(new Peer(pass, socket, request.socket), socket);
    });
  }

  private welcome(peer: Peer, socket: WebSocket): void {
    const { rideId } = peer.pass;
    this.grants.add(peer);
    if (rideId) this.rideRooms.join(peer, rideId);
    else this.accountRooms.join(peer);

    socket.on('message', (data: Buffer) => void this.frames.receive(peer, data.toString()));
    socket.on('close', () => {
      this.grants.remove(peer);
      if (rideId) this.rideRooms.leave(peer, rideId);
      else this.accountRooms.leave(peer);
    });
  }
}
