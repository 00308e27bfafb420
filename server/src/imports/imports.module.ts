import { Module } from '@nestjs/common';
import { ExportsController } from './exports.controller.ts';
import { FileReader } from './file-reader.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  controllers: [ExportsController, ImportsController],
  providers: [FileReader, ImportsService],
})
export class ImportsModule {}
