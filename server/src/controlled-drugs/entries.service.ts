import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { believedTime } from '@santun/domain/amendments';
import {
  differenceOf,
  entryPostings,
  isConcerned,
  isQueried,
  markPostings,
  mayStrike,
  mayWitness,
  strikeOf,
  strikePostings,
  type DrugLine,
  type Explanation,
  type NewDrugEntry,
  type Postings,
  type Signature,
  type Strike,
  type Witnessing,
} from '@santun/domain/controlled-drugs';
import type { BedsideInput } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { and, eq } from 'drizzle-orm';
import { answerAlerts } from '../alerts/settle.ts';
import { claimWrite } from '../audit/audit.ts';
import { lockOrder } from '../medication/order-rows.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import {
  conflict,
  forbidden,
  notInFuture,
  Problem,
} from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { drugEntries as entries } from './controlled-drugs.tables.ts';
import { LedgerService } from './ledger.service.ts';
import { readLines, readRegister, type StoredLine } from './read-registers.ts';
import { signatureOf } from './signature.ts';

async function readLine(scope: MemberScope, id: string): Promise<StoredLine> {
  const [line] = await readLines(scope, eq(entries.id, id));
  if (line) return line;
  throw new Problem(404, 'not_found', message('controlledDrugs.entryAbsent'));
}

@Injectable()
export class EntriesService {
  constructor(private readonly ledger: LedgerService) {}

  async add(
    scope: MemberScope,
    registerId: string,
    { id = randomUUID(), ...body }: NewDrugEntry,
  ): Promise<DrugLine> {
    const order = await lockOrder(scope, registerId);
    const isNew = await claimWrite(scope, id, {
      action: 'drugEntry.create',
      subjectId: registerId,
      detail: { ...body, resident_id: order.resident_id },
    });
    if (isNew) {
      notInFuture(scope, 'at', body.at);
      const register = await readRegister(scope, registerId);
      const signature = signatureOf(scope, order, { ...body, id });
      await this.ledger.post(
        scope,
        register,
        entryPostings(register, body, signature),
      );
    }
    return readLine(scope, id);
  }

  witness(
    scope: MemberScope,
    entryId: string,
    verdict: 'witness' | 'dispute',
    body: Witnessing,
  ): Promise<DrugLine> {
    return this.mark(scope, entryId, verdict, body, (line, signature) => {
      if (!mayWitness(line, scope, signature.acted_at))
        throw conflict('own_entry', message('controlledDrugs.ownEntry'));
      return markPostings(entryId, verdict, body, signature);
    });
  }

  strike(scope: MemberScope, entryId: string, body: Strike): Promise<DrugLine> {
    return this.mark(scope, entryId, 'strike', body, (line, signature) => {
      if (!mayStrike(line, scope, believedTime(signature, line)))
        throw forbidden(
          message(
            line.kind === 'dose'
              ? 'controlledDrugs.strikeOnMar'
              : 'medication.onlyNurseAmends',
          ),
        );
      if (strikeOf(line))
        throw conflict('struck', message('controlledDrugs.alreadyStruck'));
      return strikePostings(line, body, signature);
    });
  }

  async explain(
    scope: MemberScope,
    entryId: string,
    body: Explanation,
  ): Promise<DrugLine> {
    const explained = await this.mark(
      scope,
      entryId,
      'explain',
      body,
      (line, signature) => {
        if (!isQueried(line))
          throw conflict(
            'explained',
            message('controlledDrugs.nothingToExplain'),
          );
        if (isConcerned(line, scope.userId))
          return markPostings(entryId, 'statement', body, signature);
        const said = { ...body, difference: differenceOf(line) };
        return markPostings(entryId, 'explanation', said, signature);
      },
    );
    const { register_id } = explained;
    const unexplained = await scope.db.$count(
      entries,
      and(
        eq(entries.register_id, register_id),
        eq(entries.needs, 'explanation'),
      ),
    );
    // The alert stays unread, so that management sees it even if a nurse is quick to explain.
    if (unexplained === 0) {
      await answerAlerts(scope, 'drug_discrepancy', register_id);
      announce(scope, 'alerts');
    }
    return explained;
  }

  private async mark(
    scope: MemberScope,
    entryId: string,
    verb: 'witness' | 'dispute' | 'strike' | 'explain',
    { id = randomUUID(), ...body }: BedsideInput,
    judge: (line: DrugLine, signature: Signature) => Postings,
  ): Promise<StoredLine> {
    const { register_id } = await readLine(scope, entryId);
    const order = await lockOrder(scope, register_id);
    const isNew = await claimWrite(scope, id, {
      action: `drugEntry.${verb}`,
      subjectId: register_id,
      detail: { ...body, entry_id: entryId, resident_id: order.resident_id },
    });
    if (isNew) {
      // Read again, now that nobody else can be marking it.
      const postings = judge(
        await readLine(scope, entryId),
        signatureOf(scope, order, { ...body, id }),
      );
      const register = await readRegister(scope, register_id);
      await this.ledger.post(scope, register, postings);
    }
    return readLine(scope, entryId);
  }
}
