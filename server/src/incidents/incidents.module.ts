import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { AdditionsService } from './additions.service.ts';
import { IncidentsController } from './incidents.controller.ts';
import { IncidentsService } from './incidents.service.ts';

@Module({
  imports: [FilesModule],
  controllers: [IncidentsController],
  providers: [AdditionsService, IncidentsService],
  exports: [IncidentsService],
})
export class IncidentsModule {}
