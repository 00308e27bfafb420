import {
  bandHeight,
  boxHeight,
  rowOf,
  totalHeight,
  type Box,
  type MeasuredBand,
  type MeasuredTable,
} from './measure.ts';

/** A band at its distance from the top of the room that it was given. */
export interface PlacedBand extends MeasuredBand {
  y: number;
}

// Anything up to this part of a page moves to the next one whole.
const KEPT_TOGETHER = 0.35;

function divide<Item extends { height: number }>(
  items: Item[],
  room: number,
): [Item[], Item[]] {
  let used = 0;
  const fitting = items.filter(({ height }) => (used += height) <= room);
  return [fitting, items.slice(fitting.length)];
}

function divideBox(box: Box, room: number): [Box, Box] {
  const [lines, rest] = divide(box.lines, room - 2 * box.look.padY);
  return [
    { ...box, lines },
    { ...box, lines: rest },
  ];
}

/** What fits and what is left: whole rows or, if not even one fits, its first lines. */
function divideBand(
  { lead, rows }: MeasuredBand,
  room: number,
): [MeasuredBand, MeasuredBand] {
  const [now, later] = divide(rows, room);
  if (now.length === 0 && later[0]) {
    const halves = later[0].boxes.map(box => divideBox(box, room));
    now.push(rowOf(halves.map(([first]) => first)));
    later[0] = rowOf(halves.map(([, second]) => second));
  }
  const [leadNow, leadLater] =
    lead && boxHeight(lead) > room ? divideBox(lead, room) : [lead, lead];
  return [
    { lead: leadNow, rows: now },
    { lead: leadLater, rows: later },
  ];
}

export const tableHeight = ({ head, bands, look }: MeasuredTable): number =>
  bands.reduce(
    (height, band) => height + bandHeight(band),
    totalHeight(head) + look.spaceAfter,
  );

/** Lays tables one under another on as many pages of this height as they need. */
export function paginate(
  tables: MeasuredTable[],
  pageHeight: number,
): PlacedBand[][] {
  let page: PlacedBand[] = [];
  let y = 0;
  const pages = [page];
  const small = pageHeight * KEPT_TOGETHER;

  for (const table of tables) {
    let head = table.head;
    const room = (): number => pageHeight - y - totalHeight(head);
    const turnPage = (): void => {
      [page, y, head] = [[], 0, table.head];
      pages.push(page);
      if (room() < small)
        throw new Error('A heading leaves no room on a page.');
    };
    const place = (band: MeasuredBand): void => {
      for (const next of head.length > 0 ? [{ rows: head }, band] : [band]) {
        page.push({ ...next, y });
        y += bandHeight(next);
      }
      head = [];
    };

    const whole = tableHeight(table) - table.look.spaceAfter;
    if (whole <= small && y + whole > pageHeight) turnPage();
    for (let band of table.bands) {
      while (bandHeight(band) > room()) {
        if (room() >= small) {
          const [now, later] = divideBand(band, room());
          place(now);
          band = later;
        }
        turnPage();
      }
      place(band);
    }
    y += table.look.spaceAfter;
  }
  return pages;
}
