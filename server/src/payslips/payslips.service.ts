import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import type { Page, PageQuery } from '@santun/domain/core';
import type {
  OpenedPayslip,
  Payslip,
  PayslipMonthQuery,
} from '@santun/domain/payslips';
import { monthStart } from '@santun/domain/time';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { FilesService } from '../files/files.service.ts';
import { found } from '../platform/database/queries.ts';
import { readPage } from '../platform/database/read-page.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { payslips } from './payslips.tables.ts';

const OWN_PAGE_SIZE = 36;
const MONTH_PAGE_SIZE = 500;

const publishedTo = (userId: string): SQL | undefined =>
  and(eq(payslips.user_id, userId), isNotNull(payslips.published_at));

@Injectable()
export class PayslipsService {
  constructor(private readonly files: FilesService) {}

  own(
    { db, userId }: MemberScope,
    { cursor }: PageQuery,
  ): Promise<Page<Payslip>> {
    return readPage(db.select().from(payslips), {
      where: publishedTo(userId),
      by: payslips.month,
      order: 'desc',
      cursor,
      size: OWN_PAGE_SIZE,
    });
  }

  ofMonth(
    { db }: MemberScope,
    { month, cursor }: PayslipMonthQuery,
  ): Promise<Page<Payslip>> {
    return readPage(db.select().from(payslips), {
      where: eq(payslips.month, monthStart(month)),
      by: payslips.file_name,
      order: 'asc',
      cursor,
      size: MONTH_PAGE_SIZE,
    });
  }

  async open(scope: MemberScope, id: string): Promise<OpenedPayslip> {
    const visible = can(scope.role, 'payslips.manage')
      ? undefined
      : publishedTo(scope.userId);
    const { file_path, ...payslip } = found(
      await scope.db
        .select({
          file_path: payslips.file_path,
          month: payslips.month,
          full_name: nameOf<string | null>(payslips.user_id),
        })
        .from(payslips)
        .where(and(eq(payslips.id, id), visible)),
    );
    const saveAs = `payslip-${payslip.month.slice(0, 7)}.pdf`;
    return { ...payslip, ...(await this.files.link(scope, file_path, saveAs)) };
  }
}
