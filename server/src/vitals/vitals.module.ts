import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module.ts';
import { ReadingsService } from './readings.service.ts';
import { VitalsController } from './vitals.controller.ts';
import { VitalsService } from './vitals.service.ts';

@Module({
  imports: [ResidentsModule],
  controllers: [VitalsController],
  providers: [ReadingsService, VitalsService],
  exports: [ReadingsService],
})
export class VitalsModule {}
