import { Injectable } from '@nestjs/common';
import { message } from '@santun/domain/text';
import { startOfMinute } from '@santun/domain/time';
import type { FastifyRequest } from 'fastify';
import { Clock } from '../platform/clock.ts';
import { tooOften } from '../platform/http/problem.ts';
import { LIMITS } from '../platform/limits.ts';
import { Gate } from './gate.ts';
import { tokenOf } from './policy.ts';
import { Replays } from './replays.ts';

/** So many for each key in each minute of the clock. Only that minute's keys are held. */
class Allowance {
  private readonly counts = new Map<string, number>();
  private minute = '';

  constructor(
    private readonly most: number,
    private readonly clock: Clock,
  ) {}

  spend(key: string): void {
    const now = this.clock.now();
    const minute = startOfMinute(now);
    if (minute !== this.minute) this.counts.clear();
    this.minute = minute;
    const count = this.counts.get(key) ?? 0;
    if (count >= this.most)
      throw tooOften(
        message('core.tooManyRequests'),
        60 - new Date(now).getUTCSeconds(),
      );
    this.counts.set(key, count + 1);
  }
}

/** These shield one replica from a runaway client, so each counts in its own memory. */
@Injectable()
export class Rates {
  readonly requestsBySignIn: Allowance;
  readonly requestsByAddress: Allowance;
  readonly framesBySignIn: Allowance;

  constructor(
    private readonly gate: Gate,
    private readonly replays: Replays,
    clock: Clock,
  ) {
    const allow = (most: number): Allowance => new Allowance(most, clock);
    this.requestsBySignIn = allow(LIMITS.requestsAMinutePerSignIn);
    this.requestsByAddress = allow(LIMITS.requestsAMinutePerAddress);
    this.framesBySignIn = allow(LIMITS.framesAMinutePerSignIn);
  }

  /** A whole home shares one address, so that counts only where there is no sign-in. */
  readonly countRequest = async (request: FastifyRequest): Promise<void> => {
    const token = tokenOf(request);
    // Refusing a balancer's probe would let one client take the replica out of service.
    if (request.url === '/health' || this.replays.isTicket(token)) return;
    const sessionId = token && (await this.gate.signInOf(token));
    if (sessionId) this.requestsBySignIn.spend(sessionId);
    else this.requestsByAddress.spend(request.ip);
  };
}
