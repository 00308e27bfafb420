import type { LeaveType } from '@santun/domain/leave';
import {
  permissionToDecide,
  type ClaimCategory,
  type NewRequest,
  type Verdict,
} from '@santun/domain/requests';
import { addDays, typedDay } from '@santun/domain/time';
import { attendance } from '@santun/server/attendance/attendance.tables';
import { FilesService } from '@santun/server/files/files.service';
import { products } from '@santun/server/inventory/inventory.tables';
import { leaveBetween } from '@santun/server/leave/leave-between';
import { found } from '@santun/server/platform/database/queries';
import type { MemberScope } from '@santun/server/platform/database/scope';
import { DecisionsService } from '@santun/server/requests/decisions.service';
import { SubmissionsService } from '@santun/server/requests/submissions.service';
import { and, between, eq } from 'drizzle-orm';
import { HISTORY_DAYS, type SampleHome, type SamplePerson } from './home.ts';
import { textPdf } from './text-pdf.ts';

type Ask = (
  home: SampleHome,
  scope: MemberScope,
) => NewRequest | Promise<NewRequest>;
type Story = [
  person: SamplePerson,
  daysAgo: number,
  ask: Ask,
  verdict?: Verdict,
  comment?: string,
];

function leave(
  type: LeaveType,
  startsIn: number,
  length: number,
  reason: string,
): Ask {
  return ({ today }) => {
    const from = addDays(today, startsIn);
    return {
      kind: 'leave',
      payload: { type, from, to: addDays(from, length - 1), reason },
    };
  };
}

function claim(
  category: ClaimCategory,
  amount_myr: number,
  note: string,
  shop?: string,
): Ask {
  return async ({ app }, scope) => {
    const date = addDays(scope.now.slice(0, 10), -1);
    const receipt = shop
      ? await app
          .get(FilesService)
          .store(
            scope,
            textPdf([
              shop.toUpperCase(),
              `Resit ${typedDay(date)}`,
              '',
              `JUMLAH  RM ${amount_myr.toFixed(2)}`,
              '',
              'Terima kasih',
            ]),
          )
      : undefined;
    return {
      kind: 'claim',
      payload: { category, amount_myr, date, note, receipt_path: receipt?.id },
    };
  };
}

function stock(name: string, qty: number, note: string): Ask {
  return async (_home, { db }) => {
    const { id } = found(
      await db.select().from(products).where(eq(products.name, name)),
    );
    return { kind: 'stock', payload: { product_id: id, qty, note } };
  };
}

function storiesOf(home: SampleHome): Story[] {
  const [carer, nurse] = [home.first('caregiver'), home.first('nurse')];
  const [admin, manager] = [home.first('admin'), home.first('management')];
  const otherCarer = found(home.everyone('caregiver').slice(1));
  const otherNurse = found(home.everyone('nurse').slice(1));
  const newNurse = found(home.everyone('nurse').slice(2));
  // The manager works at both homes, and leave cannot overlap.
  const managersLeave = home.centre.state === 'SGR' ? 45 : 80;
  return [
    [carer, 30, leave('annual', -20, 4, 'School holidays'), 'approved'],
    [
      carer,
      24,
      claim('transport', 38.4, 'Taxi to a hospital appointment', 'Teksi Maju'),
      'approved',
    ],
    [
      admin,
      19,
      claim('supplies', 86.9, 'Printer toner', 'Kedai Alat Tulis Bestari'),
      'approved',
    ],
    [otherNurse, 16, leave('annual', 5, 1, 'Moving house'), 'approved'],
    [manager, 15, leave('annual', managersLeave, 5, 'Family trip'), 'approved'],
    [
      carer,
      12,
      claim('meals', 24, 'Dinner on a double shift'),
      'rejected',
      'The kitchen provides this meal.',
    ],
    [
      nurse,
      11,
      leave('annual', 33, 3, "My sister's wedding in Ipoh"),
      'approved',
      'Enjoy the wedding.',
    ],
    [
      manager,
      9,
      claim('transport', 112.6, 'Tolls between the homes'),
      'approved',
    ],
    [admin, 8, leave('annual', 52, 4, 'Visiting my parents'), 'approved'],
    [
      nurse,
      4,
      claim('training', 650, 'Wound care course', 'Akademi Jururawat Sentosa'),
    ],
    [carer, 3, leave('annual', 21, 4, 'Kenduri at home')],
    [newNurse, 3, leave('annual', 24, 16, 'Travelling overseas')],
    [
      otherCarer,
      2,
      leave('compassionate', 4, 3, 'My father is having an operation'),
    ],
    [carer, 2, claim('uniform', 79, 'Work shoes', 'Kasut Selesa')],
    [
      nurse,
      1,
      stock('Sterile dressing set', 10, 'Dressing trolley'),
      'approved',
    ],
    [admin, 1, stock('Rice', 10, 'Kitchen'), 'approved'],
    [manager, 1, stock('Wet wipes', 2, "Visitors' lounge"), 'approved'],
    [carer, 1, stock('Adult diapers, M', 6, 'Night shift')],
  ];
}

async function addAbsence(home: SampleHome): Promise<void> {
  const { id: user_id, full_name } = home.first('caregiver');
  const scope = await home.as(home.first('admin'), home.at(4, '09:20'));
  const to = addDays(home.today, -5);
  const from = addDays(to, -1);
  const certificate = await home.app
    .get(FilesService)
    .store(
      scope,
      textPdf([
        'KLINIK SERI MURNI',
        'Sijil cuti sakit',
        '',
        full_name,
        `${typedDay(from)} - ${typedDay(to)}`,
      ]),
    );
  await home.app.get(SubmissionsService).recordAbsence(scope, {
    user_id,
    payload: {
      type: 'sick',
      from,
      to,
      reason: 'Fever',
      certificate_path: certificate.id,
    },
  });
}

/** The sample roster clocks everyone in for every shift, leave or no leave. */
async function voidAttendanceOnLeave({
  scope,
  today,
}: SampleHome): Promise<void> {
  const past = await leaveBetween(scope, addDays(today, -HISTORY_DAYS), today);
  for (const { user_id, from, to } of past)
    await scope.db
      .update(attendance)
      .set({ voided: true })
      .where(
        and(eq(attendance.user_id, user_id), between(attendance.day, from, to)),
      );
}

export async function addRequests(home: SampleHome): Promise<void> {
  const { app, chance } = home;
  await addAbsence(home);
  for (const [person, daysAgo, ask, verdict, comment = ''] of storiesOf(home)) {
    const scope = await home.as(
      person,
      home.at(daysAgo, `11:${chance.between(10, 55)}`),
    );
    const request = await app
      .get(SubmissionsService)
      .submit(scope, await ask(home, scope));
    if (!verdict) continue;
    const isForAdmin =
      person.role !== 'admin' &&
      permissionToDecide(request) === 'requests.decide';
    const approver = await home.as(
      home.first(isForAdmin ? 'admin' : 'management'),
      home.at(daysAgo, '16:30'),
    );
    await app
      .get(DecisionsService)
      .decide(approver, request.id, verdict, { comment });
  }
  await voidAttendanceOnLeave(home);
}
