import { Injectable } from '@nestjs/common';
import { can, type Permission } from '@santun/domain/access';
import type { Home } from '@santun/domain/home';
import { allKeyed, mapValues } from 'es-toolkit';
import { AttendanceService } from '../attendance/attendance.service.ts';
import { EnquiryBoardService } from '../enquiries/enquiry-board.service.ts';
import { IncidentsService } from '../incidents/incidents.service.ts';
import { LowStockService } from '../inventory/low-stock.service.ts';
import { ChannelsService } from '../messages/channels.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { RequestsService } from '../requests/requests.service.ts';
import { HeldWritesService } from '../sync/held-writes.service.ts';
import { ReadingsService } from '../vitals/readings.service.ts';

@Injectable()
export class HomeService {
  constructor(
    private readonly attendance: AttendanceService,
    private readonly readings: ReadingsService,
    private readonly channels: ChannelsService,
    private readonly lowStock: LowStockService,
    private readonly heldWrites: HeldWritesService,
    private readonly incidents: IncidentsService,
    private readonly requests: RequestsService,
    private readonly enquiries: EnquiryBoardService,
  ) {}

  read(scope: MemberScope): Promise<Home> {
    const ifAllowed = <Part>(
      permission: Permission,
      read: () => Promise<Part>,
    ): Promise<Part> | undefined =>
      can(scope.role, permission) ? read() : undefined;
    return allKeyed({
      clock: this.attendance.status(scope),
      abnormal_vitals: this.readings.abnormal(scope),
      unread_messages: this.channels.unreadCount(scope),
      low_stock: this.lowStock.summary(scope),
      held_writes: ifAllowed('records.correct', () =>
        this.heldWrites.count(scope),
      ),
      open_incidents: ifAllowed('incidents.signOff', () =>
        this.incidents.countOpen(scope),
      ),
      approvals: ifAllowed('requests.decide', () =>
        this.requests.pendingApprovals(scope),
      ),
      enquiries: ifAllowed('enquiries.manage', () =>
        this.enquiries.counts(scope),
      ),
      team: ifAllowed('attendance.manage', async () =>
        mapValues(
          await this.attendance.overview(scope),
          people => people.length,
        ),
      ),
    });
  }
}
