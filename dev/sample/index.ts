import type { INestApplication } from '@nestjs/common';
import { hashPassword } from '@santun/server/accounts/secrets';
import { Database } from '@santun/server/platform/database/database';
import { addAccounts } from './accounts.ts';
import { addAlerts } from './alerts.ts';
import { addCarePlans } from './care-plans.ts';
import { addControlledDrugs } from './controlled-drugs.ts';
import { addDailyCare } from './daily-care.ts';
import { addEnquiries } from './enquiries.ts';
import { SampleHome } from './home.ts';
import { addHandover } from './handover.ts';
import { addHeldWrite } from './held-writes.ts';
import { addIncidents } from './incidents.ts';
import { addInventory } from './inventory.ts';
import { addMedication } from './medication.ts';
import { addMessages } from './messages.ts';
import { addNotes } from './notes.ts';
import { addPayslips } from './payslips.ts';
import { addRequests } from './requests.ts';
import { addResidents } from './residents.ts';
import { addRoster } from './roster.ts';
import { HOME_PLANS, SAMPLE_PASSWORD } from './staff.ts';
import { addVitals } from './vitals.ts';

const AREAS = [
  addResidents,
  addRoster,
  addVitals,
  addMedication,
  addNotes,
  addCarePlans,
  addDailyCare,
  addIncidents,
  addControlledDrugs,
  addHandover,
  addHeldWrite,
  addInventory,
  addRequests,
  addPayslips,
  addEnquiries,
  addMessages,
  addAlerts,
  addAccounts,
];

/** Two invented homes, with a month of history up to the server's present moment. */
export async function addSampleHomes(app: INestApplication): Promise<void> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  await app.get(Database).transaction(async transaction => {
    for (const plan of HOME_PLANS) {
      const home = await SampleHome.open(app, transaction, plan, passwordHash);
      for (const addArea of AREAS) await addArea(home);
    }
  });
}
