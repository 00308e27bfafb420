import { sumBy } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import { fontFile } from './fonts.ts';
import { charactersOf, printable, runsOf, type Run } from './runs.ts';

// "5 mg", "mg/mL" and a phone number are misread when a line ends inside them.
const BINDS = /(\d ?|\/)$/;

export interface Type {
  size: number;
  bold?: boolean;
}

export interface SetLine {
  runs: (Run & { width: number })[];
  width: number;
}

/** Breaks text into lines. pdfkit's own wrapping knows only one font at a time. */
export class Typesetter {
  // A chart repeats a few initials and times thousands of times.
  private readonly known = new Map<string, SetLine[]>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  wrap(text: string, type: Type, width: number): SetLine[] {
    const key = `${type.size} ${type.bold} ${width} ${text}`;
    const lines =
      this.known.get(key) ??
      printable(text)
        .split('\n')
        .flatMap(paragraph => this.breakUp(paragraph, type, width))
        .map(line => this.set(line.trimEnd(), type));
    this.known.set(key, lines);
    return lines;
  }

  private breakUp(paragraph: string, type: Type, width: number): string[] {
    const widthOf = (text: string): number => this.set(text, type).width;
    const pieces: string[] = [];
    for (const { substring } of new LineBreaker(paragraph)) {
      const last = pieces.at(-1) ?? '';
      if (BINDS.test(last) && widthOf(last + substring) <= width)
        pieces.splice(-1, 1, last + substring);
      else if (widthOf(substring.trimEnd()) <= width) pieces.push(substring);
      else pieces.push(...charactersOf(substring));
    }
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const piece of pieces) {
      if (line && used + widthOf(piece.trimEnd()) > width) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      line += piece;
      used += widthOf(piece);
    }
    return [...lines, line];
  }

  private set(line: string, { size, bold }: Type): SetLine {
    const runs = runsOf(line).map(({ text, family }) => ({
      text,
      family,
      width: this.pdf.font(fontFile(family, bold), size).widthOfString(text),
    }));
    return { runs, width: sumBy(runs, run => run.width) };
  }
}
