import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module.ts';
import { CarePlansController } from './care-plans.controller.ts';
import { CarePlansService } from './care-plans.service.ts';

@Module({
  imports: [ResidentsModule],
  controllers: [CarePlansController],
  providers: [CarePlansService],
})
export class CarePlansModule {}
