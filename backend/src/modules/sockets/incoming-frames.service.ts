import { type ErrorFrame, HEARTBEAT } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { isObject } from 'class-validator';
import { badInput, tooOften, wrongRole } from '../../common/errors/api.error.ts';
import { toApiError } from '../../common/errors/error.filter.ts';
import { ChatFrames } from '../chat/chat-frames.service.ts';
import { parsePing } from '../tracking/parse-ping.ts';
import { PingIntake } from '../tracking/ping-intake.service.ts';
import { MAX_FRAMES_PER_WINDOW, WINDOW_SECONDS } from './frame-allowance.ts';
import type { Peer } from './peer.ts';

type FrameData = Record<string, unknown>;

interface Frame {
  event: unknown;
  data: FrameData;
}

/** Null if the text is no JSON object. */
function parseFrame(text: string): Frame | null {
  try {
    const frame: unknown = JSON.parse(text);
    if (!isObject<FrameData>(frame)) return null;
    return { event: frame.event, data: isObject<FrameData>(frame.data) ? frame.data : {} };
  } catch {
    return null;
  }
}

function errorFrame(error: unknown, refusedFrame: Frame | null): ErrorFrame {
  const { status, refusal } = toApiError(error);
  const about = refusedFrame?.data.id ?? refusedFrame?.data.at;
  return {
    event: 'error',
    data: { ...refusal, status, about: typeof about === 'string' ? about : null },
  };
}

function countFrame(peer: Peer): void {
  const waitMs = peer.allowance.spend();
  if (waitMs === 0) return;
  peer.stopReadingFor(waitMs);
  throw tooOften(`Send at most ${MAX_FRAMES_PER_WINDOW} frames in ${WINDOW_SECONDS} seconds.`);
}

/** Acts on what clients send. A frame that is turned down gets an `error`, and the socket lives on. */
@Injectable()
export class IncomingFrames {
  constructor(
    private readonly pings: PingIntake,
    private readonly chat: ChatFrames,
  ) {}

  async receive(peer: Peer, text: string): Promise<void> {
    const frame = parseFrame(text);
    try {
      countFrame(peer);
      if (!frame) throw badInput('A frame must be a JSON object with an event and its data.');
      await this.act(peer, frame);
    } catch (error) {
      peer.send(errorFrame(error, frame));
    }
  }

  private act(peer: Peer, { event, data }: Frame): Promise<void> | void {
    if (event === 'ping') return this.ping(peer, data);
    if (event === 'chat.send') return this.sendChat(peer, data);
    if (event === 'heartbeat') return peer.send(HEARTBEAT);
    throw badInput('event must be ping, chat.send or heartbeat.');
  }

  private async ping(peer: Peer, data: FrameData): Promise<void> {
    const { member, rideId } = peer.pass;
    if (member?.role !== 'driver') throw wrongRole();
    if (!rideId) throw badInput("A ping goes on its ride's socket.");
    const ping = parsePing(data);
    await this.pings.store(member.id, rideId, [ping]);
    peer.send({ event: 'ping.ack', data: { at: ping.at } });
  }

  private async sendChat(peer: Peer, data: FrameData): Promise<void> {
    const { member, rideId } = peer.pass;
    if (!member) throw wrongRole();
    const reply = await peer.inTurn(() => this.chat.receive(member, rideId, data));
    if (reply) peer.send(reply);
  }
}
