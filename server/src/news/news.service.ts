import { Injectable } from '@nestjs/common';
import type { Mark, News, Sequel } from '@santun/domain/news';
import type { Held } from '@santun/domain/sync';
import { allKeyed, pick } from 'es-toolkit';
import { readHeldCare } from '../daily-care/read-charts.ts';
import { ChartsService } from '../medication/charts.service.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { catchUp, type CatchUp } from '../sync/catch-up.ts';
import { ReadingsService } from '../vitals/readings.service.ts';

/** How far a centre's news has told each held read. */
export type Marks = Record<'mar' | 'dailyCare', Mark>;

const markOf = ({ held }: CatchUp): Mark => pick(held, ['as_of', 'mark']);

@Injectable()
export class NewsService {
  constructor(
    private readonly charts: ChartsService,
    private readonly readings: ReadingsService,
  ) {}

  async marksNow(scope: CentreScope): Promise<Marks> {
    const mark = markOf(await catchUp(scope, {}));
    return { mar: mark, dailyCare: mark };
  }

  /** Moves the marks on. Gives nothing when the phones have to start afresh. */
  async read(
    scope: CentreScope,
    residents: News['residents'],
    marks: Marks,
  ): Promise<News | undefined> {
    let isBroken = false;
    const sequel = async <Data extends Held>(
      topic: keyof Marks,
      read: (since: CatchUp) => Promise<Data>,
    ): Promise<Sequel<Data> | undefined> => {
      if (!residents[topic]) return undefined;
      const after = marks[topic];
      const since = await catchUp(scope, {
        since: after.as_of,
        mark: after.mark,
      });
      marks[topic] = markOf(since);
      isBroken ||= !since.held.is_partial;
      return isBroken ? undefined : { after, reply: await read(since) };
    };
    const { vitals } = residents;
    const news: News = await allKeyed({
      centre_id: scope.centreId,
      as_of: scope.now,
      residents,
      chart: sequel('mar', async since =>
        (await this.charts.ofCentre(scope, since)).toJSON(),
      ),
      daily_care: sequel('dailyCare', since => readHeldCare(scope, since)),
      glucose:
        vitals && this.charts.latestGlucose(scope).then(({ items }) => items),
      abnormal_vitals:
        vitals &&
        this.readings
          .abnormal(scope)
          .then(all =>
            all.filter(({ resident }) => vitals.includes(resident.id)),
          ),
    });
    return isBroken ? undefined : news;
  }
}
