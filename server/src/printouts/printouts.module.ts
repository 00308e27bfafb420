import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { NotesModule } from '../notes/notes.module.ts';
import { ResidentsModule } from '../residents/residents.module.ts';
import { VitalsModule } from '../vitals/vitals.module.ts';
import { Press } from './press.ts';
import { PrintoutsController } from './printouts.controller.ts';
import { PrintoutsService } from './printouts.service.ts';
import { Sources } from './sources.ts';

@Module({
  imports: [FilesModule, NotesModule, ResidentsModule, VitalsModule],
  controllers: [PrintoutsController],
  providers: [Press, PrintoutsService, Sources],
})
export class PrintoutsModule {}
