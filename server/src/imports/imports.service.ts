import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  ImportQuery,
  ImportReport,
  ListEntries,
  ListName,
} from '@santun/domain/imports';
import { message } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { chunk } from 'es-toolkit';
import type { LongWork } from '../access/long-work.ts';
import { audit, auditAll } from '../audit/audit.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { Problem } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { FileReader } from './file-reader.ts';
import { reportOn, sift } from './sift.ts';
import { STORES } from './stores.ts';

const BATCH_SIZE = 250;

async function add<List extends ListName>(
  scope: MemberScope,
  list: List,
  entries: ListEntries[List][],
): Promise<void> {
  const { createAction: action, insert } = STORES[list];
  const events = entries.map(detail => ({
    action,
    subjectId: randomUUID(),
    detail,
  }));
  await auditAll(scope, events);
  await insert(
    scope,
    events.map(({ subjectId: id, detail }) => ({ ...detail, id })),
  );
  announce(scope, list);
}

@Injectable()
export class ImportsService {
  constructor(private readonly reader: FileReader) {}

  async run<List extends ListName>(
    { inTransaction, report, language }: LongWork,
    list: List,
    content: Buffer,
    query: ImportQuery,
  ): Promise<ImportReport<List>> {
    await report(0, 1);
    const setting = await inTransaction(({ now, timezone }) =>
      Promise.resolve({ today: dayOf(now, timezone), timezone, language }),
    );
    const file = await this.reader.read({ list, content, query, setting });

    const sifted = await inTransaction(async scope => {
      // The same file, sent twice at once, waits here and then finds its rows present.
      if (!query.dry_run) await STORES[list].lock(scope);
      const found = await sift(scope, list, file);
      if (query.dry_run || found.errors.length > 0) return found;

      const fresh = found.rows.filter(({ exists }) => !exists);
      const batches = chunk(
        fresh.map(({ entry }) => entry),
        BATCH_SIZE,
      );
      for (const [index, batch] of batches.entries()) {
        await add(scope, list, batch);
        await report(index * BATCH_SIZE + batch.length, fresh.length);
      }
      await audit(scope, {
        action: `${list}.import`,
        subjectId: scope.centreId,
        detail: { added: fresh.length, rows: found.rows.length },
      });
      return found;
    });

    const outcome = reportOn(sifted, language, query.limit ?? undefined);
    if (query.dry_run || outcome.counts.errors === 0) return outcome;
    throw new Problem(400, 'invalid_rows', message('imports.nothingImported'), {
      detail: { errors: outcome.errors },
    });
  }
}
