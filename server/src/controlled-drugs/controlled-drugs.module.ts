import { Module } from '@nestjs/common';
import { MedicationModule } from '../medication/medication.module.ts';
import { ControlledDrugsController } from './controlled-drugs.controller.ts';
import { EntriesService } from './entries.service.ts';
import { LedgerService } from './ledger.service.ts';
import { MedicationWatch } from './medication-watch.ts';
import { RegistersService } from './registers.service.ts';

@Module({
  imports: [MedicationModule],
  controllers: [ControlledDrugsController],
  providers: [EntriesService, LedgerService, MedicationWatch, RegistersService],
})
export class ControlledDrugsModule {}
