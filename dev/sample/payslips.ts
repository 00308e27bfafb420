import type { Role } from '@santun/domain/access';
import { payrollMonth } from '@santun/domain/payslips';
import { instantAt, monthEnd, monthStart, type Day } from '@santun/domain/time';
import { FilesService } from '@santun/server/files/files.service';
import { PublishingService } from '@santun/server/payslips/publishing.service';
import type { SampleHome, SamplePerson } from './home.ts';
import { textPdf } from './text-pdf.ts';

const BASIC_PAY: Record<Role, number> = {
  caregiver: 2000,
  nurse: 3400,
  admin: 3000,
  management: 7200,
};
const ALLOWANCE = 200;

const line = (label: string, amount: number): string =>
  label.padEnd(24) + amount.toFixed(2).padStart(12);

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
  return textPdf([
    centreName.toUpperCase(),
    `Sample payslip, ${monthName}`,
    `${full_name} (${staff_no})`,
    '',
    line('Basic pay', BASIC_PAY[role]),
    line('Allowance', ALLOWANCE),
    line('GROSS PAY (RM)', gross),
    '',
    line('EPF', epf),
    line('SOCSO', socso),
    line('EIS', eis),
    line('NET PAY (RM)', gross - epf - socso - eis),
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
