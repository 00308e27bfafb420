import { Module } from '@nestjs/common';
import { AttendanceModule } from '../attendance/attendance.module.ts';
import { EnquiriesModule } from '../enquiries/enquiries.module.ts';
import { IncidentsModule } from '../incidents/incidents.module.ts';
import { InventoryModule } from '../inventory/inventory.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { RequestsModule } from '../requests/requests.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { VitalsModule } from '../vitals/vitals.module.ts';
import { HomeController } from './home.controller.ts';
import { HomeService } from './home.service.ts';

@Module({
  imports: [
    AttendanceModule,
    EnquiriesModule,
    IncidentsModule,
    InventoryModule,
    MessagesModule,
    RequestsModule,
    SyncModule,
    VitalsModule,
  ],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}
