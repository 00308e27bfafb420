import { Module } from '@nestjs/common';
import { AbsencesService } from './absences.service.ts';
import { ResidentsController } from './residents.controller.ts';
import { ResidentsService } from './residents.service.ts';

@Module({
  controllers: [ResidentsController],
  providers: [AbsencesService, ResidentsService],
  exports: [ResidentsService],
})
export class ResidentsModule {}
