import { Global, Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { AccessInterceptor } from './access.interceptor.ts';
import { Gate } from './gate.ts';
import { LongRequests } from './long-work.ts';
import { Rates } from './rates.ts';
import { Replays } from './replays.ts';
import { Sockets } from './sockets.gateway.ts';

@Global()
@Module({
  providers: [
    Gate,
    LongRequests,
    Rates,
    Replays,
    Sockets,
    { provide: APP_INTERCEPTOR, useClass: AccessInterceptor },
  ],
  exports: [Gate, Replays, Sockets],
})
export class AccessModule {}
