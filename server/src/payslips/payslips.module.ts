import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { PayslipsController } from './payslips.controller.ts';
import { PayslipsService } from './payslips.service.ts';
import { PublishingService } from './publishing.service.ts';

@Module({
  imports: [FilesModule],
  controllers: [PayslipsController],
  providers: [PayslipsService, PublishingService],
})
export class PayslipsModule {}
