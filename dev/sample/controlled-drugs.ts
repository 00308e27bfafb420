import {
  awaitsWitness,
  balanceOf,
  type NewDrugEntry,
} from '@santun/domain/controlled-drugs';
import { addDays, addHours, addMinutes } from '@santun/domain/time';
import { EntriesService } from '@santun/server/controlled-drugs/entries.service';
import { RegistersService } from '@santun/server/controlled-drugs/registers.service';
import { DosesService } from '@santun/server/medication/doses.service';
import { OrdersService } from '@santun/server/medication/orders.service';
import { found } from '@santun/server/platform/database/queries';
import type { MemberScope } from '@santun/server/platform/database/scope';
import type { SampleHome } from './home.ts';
import type { SampleOrder } from './prescriptions.ts';

const OPENED_HOURS_AGO = 100;

const MORPHINE: SampleOrder = {
  drug: 'Morphine syrup 2 mg/mL',
  dose: '5 mg',
  route: 'oral',
  pattern: 'as_needed',
  indication: 'Breakthrough pain',
  min_gap_hours: 4,
  max_per_day: 4,
  stock_unit: 'ml',
  dose_quantity: 2.5,
  opening_quantity: 60,
  override_reason: 'Agreed with the hospice doctor.',
};

const LORAZEPAM: SampleOrder = {
  drug: 'Lorazepam',
  dose: '0.5 mg',
  route: 'oral',
  pattern: 'as_needed',
  indication: 'Agitation at night',
  min_gap_hours: 12,
  max_per_day: 1,
  stock_unit: 'tablet',
  dose_quantity: 0.5,
  opening_quantity: 4,
};

const ZOLPIDEM: SampleOrder = {
  ...LORAZEPAM,
  drug: 'Zolpidem',
  dose: '5 mg',
  indication: 'Cannot sleep',
  opening_quantity: 7,
};

/** One order's register, as the nurse keeps it and a caregiver witnesses it. */
class Book {
  static async open(
    home: SampleHome,
    residentIndex: number,
    order: SampleOrder,
  ): Promise<Book> {
    const { id } = await home.app
      .get(OrdersService)
      .create(
        await nurseAt(home, OPENED_HOURS_AGO),
        found(home.residents.slice(residentIndex)).id,
        { ...order, start: addDays(home.today, -5) },
      );
    return new Book(home, id, order);
  }

  constructor(
    private readonly home: SampleHome,
    readonly id: string,
    private readonly order: SampleOrder,
  ) {}

  async enter(hoursAgo: number, entry: NewDrugEntry): Promise<{ id: string }> {
    return this.home.app
      .get(EntriesService)
      .add(await nurseAt(this.home, hoursAgo), this.id, entry);
  }

  async count(hoursAgo: number, short: number = 0): Promise<{ id: string }> {
    const { app, scope } = this.home;
    const { lines } = await app.get(RegistersService).get(scope, this.id);
    const quantity = balanceOf(lines) - short;
    return this.enter(hoursAgo, { kind: 'count', quantity });
  }

  async give(hoursAgo: number): Promise<void> {
    const doses = this.home.app.get(DosesService);
    const nurse = await nurseAt(this.home, hoursAgo);
    const { id } = await doses.giveAsNeeded(nurse, this.id, {
      quantity: this.order.dose_quantity,
    });
    await doses.followUp({ ...nurse, now: addMinutes(nurse.now, 40) }, id, {
      status: 'helped',
    });
  }

  async witnessUntil(hoursAgo: number): Promise<void> {
    const { home } = this;
    const until = addHours(home.scope.now, -hoursAgo);
    const { lines } = await home.app
      .get(RegistersService)
      .get(home.scope, this.id);
    for (const { id, at } of lines.filter(awaitsWitness)) {
      if (at > until) return;
      const carer = await home.as(home.first('caregiver'), addMinutes(at, 1));
      await home.app.get(EntriesService).witness(carer, id, 'witness', {});
    }
  }
}

function nurseAt(home: SampleHome, hoursAgo: number): Promise<MemberScope> {
  return home.as(home.first('nurse'), addHours(home.scope.now, -hoursAgo));
}

export async function addControlledDrugs(home: SampleHome): Promise<void> {
  const morphine = await Book.open(home, 3, MORPHINE);
  await morphine.give(55);
  const short = await morphine.count(49, 1.5);
  const entries = home.app.get(EntriesService);
  await entries.explain(await nurseAt(home, 48), short.id, {
    note: 'The cap was loose and the bottle had leaked.',
  });
  const later = addHours(home.scope.now, -46);
  await entries.explain(
    await home.as(home.first('management'), later),
    short.id,
    {
      note: 'Saw the stained box. Pharmacist told.',
    },
  );
  await morphine.give(30);
  await morphine.count(13);
  await morphine.give(2);
  await morphine.witnessUntil(3);

  const lorazepam = await Book.open(home, 1, LORAZEPAM);
  await lorazepam.give(58);
  await lorazepam.enter(45, {
    kind: 'receipt',
    quantity: 10,
    note: 'Farmasi Hospital Kajang',
  });
  await lorazepam.count(13);
  await lorazepam.witnessUntil(0);

  const zolpidem = await Book.open(home, 2, ZOLPIDEM);
  await home.app.get(OrdersService).stop(await nurseAt(home, 70), zolpidem.id, {
    version: 1,
    reason: 'Unsteady at night. Stopped by Dr Lim.',
  });
  await zolpidem.count(13);
  await zolpidem.witnessUntil(0);
}
