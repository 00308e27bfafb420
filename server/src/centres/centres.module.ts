import { Module } from '@nestjs/common';
import { CentresController } from './centres.controller.ts';
import { CentresService } from './centres.service.ts';

@Module({
  controllers: [CentresController],
  providers: [CentresService],
  exports: [CentresService],
})
export class CentresModule {}
