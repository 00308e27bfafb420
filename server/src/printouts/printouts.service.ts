import { Injectable } from '@nestjs/common';
import type { FileLink } from '@santun/domain/files';
import type {
  Printout,
  PrintoutKind,
  PrintoutRequest,
} from '@santun/domain/printouts';
import { message, voiceOf } from '@santun/domain/text';
import { dayOf, timeOf } from '@santun/domain/time';
import { and, eq, like, sql } from 'drizzle-orm';
import { kebabCase, Mutex } from 'es-toolkit';
import type { LongWork } from '../access/long-work.ts';
import { nameOf } from '../accounts/names.ts';
import { auditEvents } from '../audit/audit.tables.ts';
import { claimWrite } from '../audit/audit.ts';
import { centres } from '../centres/centres.tables.ts';
import { FilesService } from '../files/files.service.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { tooOften } from '../platform/http/problem.ts';
import { Press } from './press.ts';
import { SHEETS } from './sheets/index.ts';
import type { Printing } from './sheets/printing.ts';
import { Sources } from './sources.ts';

const BULKY: PrintoutKind[] = [
  'mar_chart',
  'rounds',
  'register',
  'whole_record',
];
const MOST_IN_LINE = 10;
// Reading takes the first half of the progress bar, and drawing the second.
const HALF = 50;

@Injectable()
export class PrintoutsService {
  // Bulky printouts take turns, which bounds memory and keeps a thread free for an ambulance's.
  private readonly turn = new Mutex();
  private readonly line = new Set<LongWork>();

  constructor(
    private readonly press: Press,
    private readonly sources: Sources,
    private readonly files: FilesService,
  ) {}

  async make(work: LongWork, request: PrintoutRequest): Promise<Printout> {
    const isBulky = BULKY.includes(request.kind);
    if (isBulky) this.joinLine(work);
    await work.report(0, 2 * HALF);
    if (!isBulky) return this.print(work, request);
    await this.turn.acquire();
    try {
      return await this.print(work, request);
    } finally {
      this.line.delete(work);
      this.turn.release();
    }
  }

  /** Only for whoever made it, so that every reader is in the audit trail. */
  async link(scope: MemberScope, id: string): Promise<FileLink> {
    const { saveAs } = found(
      await scope.db
        .select({ saveAs: sql<string>`${auditEvents.detail} ->> 'file_name'` })
        .from(auditEvents)
        .where(
          and(
            eq(auditEvents.id, id),
            eq(auditEvents.actor, scope.userId),
            like(auditEvents.action, 'printout.%'),
          ),
        ),
    );
    return this.files.link(scope, id, saveAs, { isOurOwn: true });
  }

  private joinLine(work: LongWork): void {
    const waiting = [...this.line].filter(one => !one.abandoned.aborted);
    if (waiting.length >= MOST_IN_LINE)
      throw tooOften(message('printouts.busy'));
    this.line.add(work);
  }

  private async print(
    work: LongWork,
    request: PrintoutRequest,
  ): Promise<Printout> {
    const { language, report, abandoned } = work;
    const inTransaction: LongWork['inTransaction'] = async step => {
      abandoned.throwIfAborted();
      return work.inTransaction(step);
    };
    const reach = (halves: number): Promise<void> =>
      report(Math.round(halves * HALF), 2 * HALF);
    const { centreName, name, now, timezone } = await inTransaction(
      async ({ db, userId, centreId, now, timezone }) => {
        const names = await db
          .select({ centreName: centres.name, name: nameOf<string>(userId) })
          .from(centres)
          .where(eq(centres.id, centreId));
        return { ...found(names), now, timezone };
      },
    );
    const printing: Printing = {
      ...voiceOf(language, timezone),
      now,
      timezone,
      today: dayOf(now, timezone),
      sources: this.sources,
      read: inTransaction,
      report: (done, total) => reach(done / total),
    };
    const [{ parts, about }] = await Promise.all([
      SHEETS[request.kind](printing, request),
      this.press.start(),
    ]);
    const when = printing.moment(now);
    const { pdf, pages } = await this.press.draw(
      {
        title: printing.say(`printouts.kinds.${request.kind}`),
        printedBy: printing.say('printouts.printedBy', { name, when }),
        centreName,
        language,
        parts,
      },
      drawn => void reach(1 + drawn / parts.length),
      abandoned,
    );

    const time = timeOf(now, timezone).replace(':', '');
    const file_name = `${kebabCase(request.kind)}-${printing.today}-${time}.pdf`;
    return inTransaction(async scope => {
      // Attached to no record, so that it is removed within a day.
      const { id } = await this.files.store(scope, Buffer.from(pdf));
      await claimWrite(scope, id, {
        action: `printout.${request.kind}`,
        subjectId: about.incident_id ?? about.resident_id ?? scope.centreId,
        detail: { ...about, pages, file_name },
      });
      return { ...(await this.link(scope, id)), id, file_name, pages };
    });
  }
}
