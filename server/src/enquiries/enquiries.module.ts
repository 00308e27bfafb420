import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module.ts';
import { EnquiriesController } from './enquiries.controller.ts';
import { EnquiriesService } from './enquiries.service.ts';
import { EnquiryBoardService } from './enquiry-board.service.ts';

@Module({
  imports: [ResidentsModule],
  controllers: [EnquiriesController],
  providers: [EnquiriesService, EnquiryBoardService],
  exports: [EnquiryBoardService],
})
export class EnquiriesModule {}
