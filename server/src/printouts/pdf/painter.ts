import type { BatchedPdf } from './batched-pdf.ts';
import type { Photo } from './document.ts';
import { INKS } from './looks.ts';
import { bandHeight, totalHeight, type Box } from './measure.ts';
import type { PlacedBand } from './paginate.ts';
import type { TextLine } from './typesetter.ts';

const BASELINE = 0.77;
const STRIKE = 0.54;
const BAND_RULE = 0.7;

interface PlacedBox {
  box: Box;
  x: number;
  y: number;
  height: number;
}

/** Puts measured bands on the current page. */
export class Painter {
  private ink?: string;

  constructor(private readonly pdf: BatchedPdf) {}

  paint(bands: PlacedBand[], left: number, top: number): void {
    // A new page starts with the default colour.
    this.ink = undefined;
    for (const band of bands) {
      const boxes = this.place(band, left, top + band.y);
      for (const box of boxes) this.fill(box);
      this.rule(boxes);
      if (band.lead?.look.isFramed) this.outline(boxes, bandHeight(band));
      for (const box of boxes) this.write(box);
    }
  }

  private place(band: PlacedBand, left: number, top: number): PlacedBox[] {
    const { lead, rows } = band;
    const whole = bandHeight(band);
    const stretch = (whole - totalHeight(rows)) / rows.length;
    const placed = lead ? [{ box: lead, x: left, y: top, height: whole }] : [];
    let y = top;
    for (const row of rows) {
      const height = row.height + stretch;
      for (const box of row.boxes)
        placed.push({ box, x: left + box.x, y, height });
      y += height;
    }
    return placed;
  }

  private use(ink: string): BatchedPdf {
    if (ink !== this.ink) this.pdf.useInk((this.ink = ink));
    return this.pdf;
  }

  private fill({ box: { cell, width, look }, x, y, height }: PlacedBox): void {
    // Starts below the line that the band above has already drawn.
    const inset = look.rule / 2;
    if (cell.fill)
      this.use(INKS[cell.fill])
        .rect(x, y + inset, width, height - inset)
        .fill();
  }

  private rule(boxes: PlacedBox[]): void {
    let thickness = 0;
    for (const { box, x, y, height } of boxes) {
      const { rule, isFramed } = box.look;
      if (rule === 0) continue;
      thickness = rule;
      if (isFramed) this.pdf.rect(x, y, box.width, height);
      else this.pdf.moveTo(x, y + height).lineTo(x + box.width, y + height);
    }
    if (thickness > 0)
      this.pdf
        .lineWidth(thickness)
        .stroke(thickness > 1 ? INKS.text : INKS.rule);
  }

  /** A darker frame, so that the eye keeps to one medicine across a wide page. */
  private outline(boxes: PlacedBox[], height: number): void {
    const [first, last] = [boxes[0], boxes.at(-1)] as [PlacedBox, PlacedBox];
    this.pdf
      .rect(first.x, first.y, last.x + last.box.width - first.x, height)
      .lineWidth(BAND_RULE)
      .stroke(INKS.dark);
  }

  private write({ box, x, y, height }: PlacedBox): void {
    const { cell, look, lines, width } = box;
    let top =
      y +
      (cell.align === 'centre' ? (height - totalHeight(lines)) / 2 : look.padY);
    for (const line of lines) {
      if ('photo' in line)
        this.show(line, x + look.padX, top, width - 2 * look.padX);
      else {
        const spare = width - line.set.width;
        const indents = {
          left: look.padX,
          centre: spare / 2,
          right: spare - look.padX,
        };
        const ink = line.style.muted ? INKS.muted : INKS.text;
        this.use(cell.fill === 'dark' ? INKS.paper : ink);
        this.writeLine(line, x + indents[cell.align ?? 'left'], top);
      }
      top += line.height;
    }
  }

  private writeLine(
    { set, style, height }: TextLine,
    x: number,
    y: number,
  ): void {
    let left = x;
    for (const run of set.runs) {
      this.pdf.placeText(run, left, y + height * BASELINE);
      left += run.width;
    }
    if (style.struck)
      this.pdf.rect(x, y + height * STRIKE, set.width, 0.45).fill();
  }

  private show(
    { photo, height }: Photo,
    x: number,
    y: number,
    width: number,
  ): void {
    this.pdf.image(Buffer.from(photo), x, y, { fit: [width, height] });
  }
}
