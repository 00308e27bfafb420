import {
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Clock } from './clock.ts';
import { Database } from './database/database.ts';
import { Jobs } from './jobs.ts';
import { Log } from './log.ts';
import { Outbox } from './outbox/outbox.ts';
import { PUSH_SENDER, type PushSender } from './outbox/senders.ts';
import { Settings } from './settings.ts';
import { Shutdown } from './shutdown.ts';
import { Signer } from './signer.ts';

/** What the server is handed from outside. */
export interface Surroundings {
  settings: Settings;
  clock: Clock;
  log: Log;
  pushSender?: PushSender;
}

@Module({})
export class PlatformModule implements OnApplicationShutdown {
  static async open({
    settings,
    clock,
    log,
    pushSender,
  }: Surroundings): Promise<DynamicModule> {
    const database = await Database.open(settings, clock, log);
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Log, useValue: log },
      { provide: Database, useValue: database },
      { provide: Signer, useValue: await Signer.load(database, clock) },
      { provide: PUSH_SENDER, useValue: pushSender ?? null },
      Jobs,
      Outbox,
      Shutdown,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers,
      exports: providers,
    };
  }

  constructor(private readonly database: Database) {}

  onApplicationShutdown(): Promise<void> {
    return this.database.driver.close();
  }
}
