import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module.ts';
import { AllergyWatch } from './allergy-watch.ts';
import { ChartsService } from './charts.service.ts';
import { DosesService } from './doses.service.ts';
import { MarController } from './mar.controller.ts';
import { MissedDosesJob } from './missed-doses.job.ts';
import { OrdersController } from './orders.controller.ts';
import { OrdersService } from './orders.service.ts';

@Module({
  imports: [ResidentsModule],
  controllers: [MarController, OrdersController],
  providers: [
    AllergyWatch,
    ChartsService,
    DosesService,
    MissedDosesJob,
    OrdersService,
  ],
  exports: [ChartsService, DosesService, OrdersService],
})
export class MedicationModule {}
