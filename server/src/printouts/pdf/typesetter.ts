import { sumBy } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import type { Paragraph } from './document.ts';
import { fontFile } from './fonts.ts';
import { charactersOf, printable, runsOf } from './runs.ts';

// "5 mg", "mg/mL" and a phone number are misread when a line ends inside them.
const BINDS = /(\d ?|\/)$/;
const LEADING = 1.32;

type Type = Paragraph & { size: number };

export interface SetRun {
  text: string;
  font: Buffer;
  size: number;
  width: number;
}

interface SetLine {
  runs: SetRun[];
  width: number;
}

export interface TextLine {
  set: SetLine;
  style: Type;
  height: number;
}

interface Wrapping extends Type {
  width: number;
  lines: TextLine[];
}

/** Breaks text into lines. pdfkit's own wrapping knows only one font at a time. */
export class Typesetter {
  // A chart repeats a few initials and times thousands of times.
  private readonly known = new Map<string, Wrapping[]>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  wrap(paragraph: Paragraph, usualSize: number, width: number): TextLine[] {
    const { text, size = usualSize, bold, muted, struck } = paragraph;
    const wrappings = this.known.get(text) ?? [];
    const known = wrappings.find(
      one =>
        one.width === width &&
        one.size === size &&
        one.bold === bold &&
        one.muted === muted &&
        one.struck === struck,
    );
    if (known) return known.lines;

    const style = { text, size, bold, muted, struck };
    const lines = printable(text)
      .split('\n')
      .flatMap(typed => this.breakUp(typed, style, width))
      .map(line => ({
        set: this.set(line.trimEnd(), style),
        style,
        height: size * LEADING,
      }));
    this.known.set(text, [...wrappings, { ...style, width, lines }]);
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
    const runs = runsOf(line).map(({ text, family }) => {
      const font = fontFile(family, bold);
      const width = this.pdf.font(font, size).widthOfString(text);
      return { text, font, size, width };
    });
    return { runs, width: sumBy(runs, run => run.width) };
  }
}
