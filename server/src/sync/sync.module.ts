import { Module } from '@nestjs/common';
import { HeldWritesController } from './held-writes.controller.ts';
import { HeldWritesService } from './held-writes.service.ts';

@Module({
  controllers: [HeldWritesController],
  providers: [HeldWritesService],
  exports: [HeldWritesService],
})
export class SyncModule {}
