import type { Server } from 'node:http';
import { Injectable, type INestApplication } from '@nestjs/common';
import { delay } from 'es-toolkit';
import { Settings } from './settings.ts';

const LAST_REQUESTS_MS = 20_000;

@Injectable()
export class Shutdown {
  hasBegun = false;

  constructor(private readonly settings: Settings) {}

  /** Goes on serving until a balancer has seen `/health` refuse, then lets what has begun finish. */
  async run(app: INestApplication<Server>): Promise<void> {
    this.hasBegun = true;
    await delay(this.settings.drainSeconds * 1000);
    const deadline = setTimeout(
      () => app.getHttpServer().closeAllConnections(),
      LAST_REQUESTS_MS,
    );
    await app.close();
    clearTimeout(deadline);
  }
}
