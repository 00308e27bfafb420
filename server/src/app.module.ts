import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module.ts';
import { AccountsModule } from './accounts/accounts.module.ts';
import { AlertsModule } from './alerts/alerts.module.ts';
import { AnalyticsModule } from './analytics/analytics.module.ts';
import { AttendanceModule } from './attendance/attendance.module.ts';
import { AuditModule } from './audit/audit.module.ts';
import { BackupsModule } from './backups/backups.module.ts';
import { CarePlansModule } from './care-plans/care-plans.module.ts';
import { CentresModule } from './centres/centres.module.ts';
import { ControlledDrugsModule } from './controlled-drugs/controlled-drugs.module.ts';
import { DailyCareModule } from './daily-care/daily-care.module.ts';
import { EnquiriesModule } from './enquiries/enquiries.module.ts';
import { FilesModule } from './files/files.module.ts';
import { HandoverModule } from './handover/handover.module.ts';
import { HomeModule } from './home/home.module.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { IncidentsModule } from './incidents/incidents.module.ts';
import { InventoryModule } from './inventory/inventory.module.ts';
import { LeaveModule } from './leave/leave.module.ts';
import { MedicationModule } from './medication/medication.module.ts';
import { MessagesModule } from './messages/messages.module.ts';
import { NewsModule } from './news/news.module.ts';
import { NotesModule } from './notes/notes.module.ts';
import { PayslipsModule } from './payslips/payslips.module.ts';
import { PrintoutsModule } from './printouts/printouts.module.ts';
import { RequestsModule } from './requests/requests.module.ts';
import { ResidentsModule } from './residents/residents.module.ts';
import { RosterModule } from './roster/roster.module.ts';
import { StaffModule } from './staff/staff.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TimesheetsModule } from './timesheets/timesheets.module.ts';
import { VitalsModule } from './vitals/vitals.module.ts';

@Module({
  imports: [
    AccessModule,
    AccountsModule,
    AlertsModule,
    AnalyticsModule,
    AttendanceModule,
    AuditModule,
    BackupsModule,
    CarePlansModule,
    CentresModule,
    ControlledDrugsModule,
    DailyCareModule,
    EnquiriesModule,
    FilesModule,
    HandoverModule,
    HomeModule,
    ImportsModule,
    IncidentsModule,
    InventoryModule,
    LeaveModule,
    MedicationModule,
    MessagesModule,
    NewsModule,
    NotesModule,
    PayslipsModule,
    PrintoutsModule,
    RequestsModule,
    ResidentsModule,
    RosterModule,
    StaffModule,
    SyncModule,
    TimesheetsModule,
    VitalsModule,
  ],
})
export class AppModule {}
