import { buffer } from 'node:stream/consumers';
import type { MessagePort } from 'node:worker_threads';
import { message, translate } from '@santun/domain/text';
import { noop, sumBy } from 'es-toolkit';
import { BatchedPdf } from './batched-pdf.ts';
import type {
  Content,
  DrawnDocument,
  Part,
  PrintedDocument,
  Table,
} from './document.ts';
import { measure, type MeasuredTable } from './measure.ts';
import { paginate, tableHeight } from './paginate.ts';
import { Painter } from './painter.ts';
import { preparePhotos } from './photos.ts';
import { Typesetter } from './typesetter.ts';

const A4 = { short: 595.28, long: 841.89 };
const MARGIN = 30;
const FOOT_MARGIN = 16;
const ABOVE_FOOT = 6;
const WIDEST_COUNT = 888;

type DrawPage = (number: number, total: number) => void;

export interface DrawingTask {
  document: PrintedDocument;
  /** Hears how many parts have been drawn. */
  progress: MessagePort;
}

const leftAndRight = (left: Content, right: Content, width: number): Table => ({
  look: 'plain',
  widths: [0, width],
  bands: [
    { rows: [[{ content: [left] }, { content: [right], align: 'right' }]] },
  ],
});

class Drawing {
  private readonly typesetter: Typesetter;
  private readonly painter: Painter;

  constructor(
    private readonly pdf: BatchedPdf,
    private readonly document: PrintedDocument,
  ) {
    this.typesetter = new Typesetter(pdf);
    this.painter = new Painter(pdf);
  }

  /** Returns a function that draws each of the part's pages. */
  layOut({ isLandscape, title, header, tables }: Part): DrawPage[] {
    const { centreName, parts } = this.document;
    const [width, height] = isLandscape
      ? [A4.long, A4.short]
      : [A4.short, A4.long];
    // One resident's chart is often taken out of the ward's, and must still show that it is whole.
    const head = (page: number, pages: number): MeasuredTable[] => {
      const text =
        parts.length > 1 && pages > 1 ? `${title} (${page}/${pages})` : title;
      const titles = leftAndRight(
        { text, size: 13, bold: true },
        { text: centreName, size: 10 },
        width * 0.38,
      );
      return this.measure([titles, ...header], width);
    };
    const top = MARGIN + sumBy(head(WIDEST_COUNT, WIDEST_COUNT), tableHeight);
    const bottom =
      height - FOOT_MARGIN - sumBy(this.foot(width, 1, 1), tableHeight);
    const pages = paginate(
      this.measure(tables, width),
      bottom - top - ABOVE_FOOT,
    );
    return pages.map(
      (bands, index) => (number, total) =>
        this.pdf.drawPage([width, height], () => {
          this.paint(head(index + 1, pages.length), MARGIN);
          this.painter.paint(bands, MARGIN, top);
          this.paint(this.foot(width, number, total), bottom);
        }),
    );
  }

  private foot(width: number, page: number, pages: number): MeasuredTable[] {
    const { printedBy, language } = this.document;
    const text = translate(
      message('printouts.page', { page, pages }),
      language,
    );
    const foot = leftAndRight(
      { text: printedBy, size: 7.5, muted: true },
      { text, size: 7.5, bold: true },
      120,
    );
    return this.measure([foot], width);
  }

  private measure(tables: Table[], pageWidth: number): MeasuredTable[] {
    return tables.map(table =>
      measure(table, pageWidth - 2 * MARGIN, this.typesetter),
    );
  }

  private paint(tables: MeasuredTable[], top: number): void {
    this.painter.paint(paginate(tables, Infinity).flat(), MARGIN, top);
  }
}

/** Running this loads the module, and no more. */
export const load = noop;

export default async function draw({
  document,
  progress,
}: DrawingTask): Promise<DrawnDocument> {
  const { title, language, centreName, parts } = document;
  const pdf = new BatchedPdf({
    autoFirstPage: false,
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: centreName, Creator: 'Santun' },
  });
  const drawing = new Drawing(pdf, document);
  const unreadable = translate(message('printouts.photoUnreadable'), language);
  for (const part of parts) await preparePhotos(part, unreadable);
  const laidOut = parts.map(part => drawing.layOut(part));
  const pages = laidOut.flat().length;
  let number = 0;
  for (const [index, ofPart] of laidOut.entries()) {
    for (const drawPage of ofPart) drawPage(++number, pages);
    progress.postMessage(index + 1);
  }
  pdf.end();
  return { pdf: await buffer(pdf), pages };
}
