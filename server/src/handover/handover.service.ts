import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { can } from '@santun/domain/access';
import { bedsideTimes } from '@santun/domain/core';
import {
  isSameShift,
  remarksOf,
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
import { claimWrite } from '../audit/audit.ts';
import { found } from '../platform/database/queries.ts';
import type { CentreScope, MemberScope } from '../platform/database/scope.ts';
import { invalid } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { onShiftUserIds } from '../roster/on-shift.ts';
import { PresetsService } from '../roster/presets.service.ts';
import { buildHandovers, carersOn, signaturesOn } from './build-handovers.ts';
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
    const clock = await this.clockOf(scope);
    const { presets } = clock;
    if (!can(scope.role, 'care.record')) return { presets, handovers: [] };
    const current = clock.at(scope.now);
    const handovers = await this.forCarer(scope, clock, clock.before(current));
    const isAboutToGive =
      can(scope.role, 'handover.give') &&
      isSameShift(current, clock.endingNear(scope.now));
    if (isAboutToGive || (await signaturesOn(scope, current)).length > 0)
      handovers.push(...(await this.forCarer(scope, clock, current)));
    return { presets, handovers };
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

  /** The handover of the ward that a carer takes over or, failing that, of every ward. */
  private async forCarer(
    scope: MemberScope,
    clock: ShiftClock,
    shift: CareShift,
  ): Promise<LatestHandovers['handovers']> {
    const { userId, now } = scope;
    const [incoming, onShift] = await Promise.all([
      carersOn(scope, clock.after(shift)),
      onShiftUserIds(scope),
    ]);
    const own = incoming.find(({ id }) => id === userId);
    const standsIn = shift.end <= now && onShift.includes(userId);
    const ward = own?.ward || undefined;
    const handovers = await buildHandovers(scope, shift, incoming, ward);
    return handovers.map(handover => {
      // In a home that keeps no roster, a handover that was given is for every carer.
      const isForAll = incoming.length === 0 && remarksOf(handover).length > 0;
      return { ...handover, is_for_me: Boolean(own) || standsIn || isForAll };
    });
  }
}
