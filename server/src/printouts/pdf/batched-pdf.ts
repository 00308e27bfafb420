import { round } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import type { SetRun } from './typesetter.ts';

/**
 * A ward's charts repeat a few hundred words 60,000 times. pdfkit would shape each
 * afresh and make a buffer of every operator, so this gathers and reuses them.
 */
export class BatchedPdf extends PDFDocument {
  private readonly operators: string[] = [];
  private readonly known = new Map<unknown, string>();
  private readonly fontsOnPage = new Set<Buffer>();

  override addContent(operator: string): this {
    this.operators.push(operator);
    return this;
  }

  drawPage(size: [width: number, height: number], draw: () => void): void {
    this.addPage({ size, margin: 0 });
    this.fontsOnPage.clear();
    draw();
    const content = this.operators.splice(0).join('\n');
    super.addContent(Buffer.from(content, 'latin1'));
  }

  useInk(colour: string): void {
    this.addContent(this.operatorsOf(colour, () => this.fillColor(colour)));
  }

  /** Its baseline starts at this point. */
  placeText(run: SetRun, x: number, y: number): void {
    const { text, font, size } = run;
    if (!text) return;
    // A page lists only the fonts that pdfkit has itself used on it.
    if (!this.fontsOnPage.has(font)) this.known.delete(run);
    this.fontsOnPage.add(font);
    const atOrigin = this.operatorsOf(run, () =>
      this.font(font, size).text(text, 0, 0, {
        lineBreak: false,
        baseline: 'alphabetic',
      }),
    );
    const moved = `q 1 0 0 1 ${round(x, 2)} ${round(y, 2)} cm`;
    this.operators.push(moved, atOrigin, 'Q');
  }

  private operatorsOf(key: unknown, draw: () => void): string {
    let operators = this.known.get(key);
    if (operators === undefined) {
      const start = this.operators.length;
      draw();
      operators = this.operators.splice(start).join('\n');
      this.known.set(key, operators);
    }
    return operators;
  }
}
