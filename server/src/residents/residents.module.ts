import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { AbsencesController } from './absences.controller.ts';
import { AbsencesService } from './absences.service.ts';
import { PhotosService } from './photos.service.ts';
import { ResidentsController } from './residents.controller.ts';
import { ResidentsService } from './residents.service.ts';

@Module({
  imports: [FilesModule],
  controllers: [AbsencesController, ResidentsController],
  providers: [AbsencesService, PhotosService, ResidentsService],
  exports: [AbsencesService, ResidentsService],
})
export class ResidentsModule {}
