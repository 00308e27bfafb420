import type { Role } from '@santun/domain/access';
import { payrollMonth } from '@santun/domain/payslips';
import { instantAt, monthEnd, monthStart, type Day } from '@santun/domain/time';
import { FilesService } from '@santun/server/files/files.service';
import { PublishingService } from '@santun/server/payslips/publishing.service';
import type { SampleHome, SamplePerson } from './home.ts';
import { onePagePdf } from './pdf.ts';

const BASIC_PAY: Record<Role, number> = {
  caregiver: 2000,
  nurse: 3400,
  admin: 3000,
  management: 7200,
};
const ALLOWANCE = 200;

const ringgit = (amount: number): string =>
  amount.toLocaleString('en-MY', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

function payslipPdf(
  centreName: string,
  { full_name, staff_no, role }: SamplePerson,
  month: Day,
): Buffer {
  const gross = BASIC_PAY[role] + ALLOWANCE;
  const [epf, socso, eis] = [gross * 0.11, gross * 0.005, gross * 0.002];
  const monthName = new Date(month).toLocaleDateString('en-MY', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return onePagePdf([
    { text: centreName, bold: true },
    { text: `Sample payslip for ${monthName}` },
    { text: `${full_name} (${staff_no})` },
    { text: '' },
    { text: 'Basic pay', amount: ringgit(BASIC_PAY[role]) },
    { text: 'Allowance', amount: ringgit(ALLOWANCE) },
    { text: 'Gross pay (RM)', amount: ringgit(gross), bold: true },
    { text: '' },
    { text: 'EPF', amount: ringgit(epf) },
    { text: 'SOCSO', amount: ringgit(socso) },
    { text: 'EIS', amount: ringgit(eis) },
    {
      text: 'Net pay (RM)',
      amount: ringgit(gross - epf - socso - eis),
      bold: true,
    },
  ]);
}

export async function addPayslips(home: SampleHome): Promise<void> {
  const { now, timezone } = home.scope;
  const publishing = home.app.get(PublishingService);
  for (const monthsAgo of [2, 1, 0]) {
    const month = monthStart(payrollMonth(home.today), -monthsAgo);
    const payday = instantAt(monthEnd(month), '16:00', timezone);
    const admin = await home.as(
      home.first('admin'),
      payday < now ? payday : now,
    );
    const payslips = [];
    for (const person of home.staff) {
      const file = await home.app
        .get(FilesService)
        .store(admin, payslipPdf(home.centre.name, person, month));
      const file_name = `${person.staff_no}_${month.slice(0, 7)}.pdf`;
      payslips.push(
        await publishing.add(admin, { month, file_path: file.id, file_name }),
      );
    }
    // Before payday the month's files wait to be confirmed.
    if (payday < now) await publishing.publish(admin, { payslips });
  }
}
