import { Injectable } from '@nestjs/common';
import { FilesService } from '../files/files.service.ts';
import { NotesService } from '../notes/notes.service.ts';
import { AbsencesService } from '../residents/absences.service.ts';
import { ReadingsService } from '../vitals/readings.service.ts';

/** The services through which printouts read what the screens read. */
@Injectable()
export class Sources {
  constructor(
    readonly absences: AbsencesService,
    readonly files: FilesService,
    readonly notes: NotesService,
    readonly readings: ReadingsService,
  ) {}
}
