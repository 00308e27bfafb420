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
import { message } from '@santun/domain/text';
import { difference } from 'es-toolkit';
import { claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { PresetsService } from '../roster/presets.service.ts';
import {
  buildHandovers,
  carersOn,
  signaturesOn,
  type Rostered,
} from './build-handovers.ts';
import { handoverSignatures } from './handover.tables.ts';

@Injectable()
export class HandoverService {
  constructor(private readonly presets: PresetsService) {}

  async read(scope: CentreScope, key: HandoverKey): Promise<Handover> {
    const clock = await this.clockOf(scope);
    const shift = clock.named(key);
    const incoming = await carersOn(scope, clock.after(shift));
    return found(await buildHandovers(scope, shift, incoming, key.ward));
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
      carersOn(scope, current),
      carersOn(scope, clock.after(current)),
      onShiftUserIds(scope),
      signaturesOn(scope, current),
    ]);
    // A carer who takes over one ward is sent only that ward's.
    const build = (
      shift: CareShift,
      incoming: Rostered[],
    ): Promise<Handover[]> => {
      const own = [...incoming, ...working].find(({ id }) => id === userId);
      return buildHandovers(scope, shift, incoming, own?.ward || undefined);
    };
    const handovers = await build(clock.before(current), working);
    const isAboutToGive =
      can(role, 'handover.give') && isSameShift(current, clock.endingNear(now));
    if (isAboutToGive || signed.length > 0)
      handovers.push(...(await build(current, next)));
    const stand_ins = difference(
      onShift,
      working.map(({ id }) => id),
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
