import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import { bedsideTimes } from '@santun/domain/core';
import {
  isSameShift,
  ShiftClock,
  type CareShift,
  type Handover,
  type HandoverKey,
  type LatestHandovers,
  type NewAcknowledgement,
  type NewRemarks,
  type Signature,
} from '@santun/domain/handover';
import { CARE_SHIFT_KINDS } from '@santun/domain/roster';
import { message } from '@santun/domain/text';
import { difference } from 'es-toolkit';
import { claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { PresetsService } from '../roster/presets.service.ts';
import { buildHandovers, type Relief } from './build-handovers.ts';
import { handoverSignatures } from './handover.tables.ts';
import { carersOn, signaturesOn } from './people.ts';
import { SharedBuilds } from './shared-builds.ts';

/** Presets with one start make one shift, which the carers of each of them work. */
async function reliefBy(
  scope: CentreScope,
  next: CareShift,
  { presets }: ShiftClock,
): Promise<Relief> {
  const kinds = CARE_SHIFT_KINDS.filter(
    kind => presets[kind].start_time === presets[next.shift].start_time,
  );
  const carers = await Promise.all(
    kinds.map(shift => carersOn(scope, { day: next.day, shift })),
  );
  return { incoming: carers.flat(), until: next.end };
}

@Injectable()
export class HandoverService {
  constructor(
    private readonly presets: PresetsService,
    private readonly shared: SharedBuilds,
  ) {}

  async read(scope: CentreScope, key: HandoverKey): Promise<Handover> {
    const clock = await this.clockOf(scope);
    const shift = clock.named(key);
    const relief = await reliefBy(scope, clock.after(shift), clock);
    return found(await buildHandovers(scope, shift, relief, key.ward));
  }

  /** The last shift's handovers, and this shift's once it nears its end or one is given. */
  async latest(scope: MemberScope): Promise<LatestHandovers> {
    const { role, userId, now } = scope;
    const clock = await this.clockOf(scope);
    const { presets } = clock;
    if (!can(role, 'care.record'))
      return { presets, handovers: [], stand_ins: [] };
    const current = clock.at(now);
    const [working, next, onShift, signed] = await Promise.all([
      reliefBy(scope, current, clock),
      reliefBy(scope, clock.after(current), clock),
      onShiftUserIds(scope),
      signaturesOn(scope, current),
    ]);
    // A carer who takes over one ward is sent only that ward's.
    const build = (
      shift: CareShift,
      relief: Relief,
    ): Promise<readonly Handover[]> => {
      const rostered = [...relief.incoming, ...working.incoming];
      const ward = rostered.find(({ id }) => id === userId)?.ward || undefined;
      return this.shared.get(scope, [shift, relief, ward], () =>
        buildHandovers(scope, shift, relief, ward),
      );
    };
    const handovers = [...(await build(clock.before(current), working))];
    const isAboutToGive =
      can(role, 'handover.give') && isSameShift(current, clock.endingNear(now));
    if (isAboutToGive || signed.length > 0)
      handovers.push(...(await build(current, next)));
    const stand_ins = difference(
      onShift,
      working.incoming.map(({ id }) => id),
    );
    return { presets, handovers, stand_ins };
  }

  async sign(
    scope: MemberScope,
    kind: Signature['kind'],
    { id = randomUUID(), ...input }: NewRemarks | NewAcknowledgement,
  ): Promise<Signature> {
    const { day, shift, start } = (await this.clockOf(scope)).named(input);
    if (start > scope.now)
      throw invalid({ '': message('handover.notStarted') });
    const isNew = await claimWrite(scope, id, {
      action: kind === 'remarks' ? 'handover.give' : 'handover.acknowledge',
      subjectId: id,
      detail: { ...input, seen: input.seen.length },
    });
    if (isNew) {
      await scope.db.insert(handoverSignatures).values({
        ...input,
        ...bedsideTimes(input, scope.now),
        id,
        day,
        shift,
        kind,
        centre_id: scope.centreId,
        author: scope.userId,
      });
      announce(scope, 'handovers');
    }
    const signed = await signaturesOn(scope, { day, shift });
    return found(signed.filter(signature => signature.id === id));
  }

  async clockOf(scope: CentreScope): Promise<ShiftClock> {
    return new ShiftClock(await this.presets.get(scope), scope.timezone);
  }
}
