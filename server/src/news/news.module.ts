import { Module } from '@nestjs/common';
import { MedicationModule } from '../medication/medication.module.ts';
import { VitalsModule } from '../vitals/vitals.module.ts';
import { NewsGateway } from './news.gateway.ts';
import { NewsService } from './news.service.ts';

@Module({
  imports: [MedicationModule, VitalsModule],
  providers: [NewsGateway, NewsService],
})
export class NewsModule {}
