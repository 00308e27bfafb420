import { randomUUID } from 'node:crypto';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ok } from './api.ts';
import { marOf } from './medication.ts';

/** Each page's size, its text in one line, and its pieces of text with their places. */
export async function readPdf(bytes: ArrayBuffer | Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view;
    const pieces = (await page.getTextContent()).items
      .filter(({ str }) => str.trim())
      .map(({ str, width, transform: [, , , , x, y] }) => ({
        str,
        width,
        x,
        y,
      }));
    const text = pieces
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
    pages.push({ width, height, pieces, text });
  }
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}

export async function printed(server, person, request, language = 'en') {
  const printout = await ok(
    person.send('POST', '/printouts', request, { 'accept-language': language }),
  );
  const file = Buffer.from(
    await (await fetch(server.url + printout.url)).arrayBuffer(),
  );
  return { ...(await readPdf(file)), printout, file };
}

/** Records one of today's doses of an order, and returns the reply whatever its status. */
export async function recordDose(person, order, record = {}, nth = 0) {
  const doses = await marOf(person, { id: order.resident_id });
  const dose = doses.filter(({ medication_id }) => medication_id === order.id)[
    nth
  ];
  return person.post(`/mar/${dose.id}/records`, {
    id: randomUUID(),
    status: 'given',
    ...record,
  });
}
