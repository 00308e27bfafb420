const RIGHT_EDGE = 380;
// Helvetica's digits, and its comma and point, at 11 points.
const widthOf = (amount: string): number =>
  amount.length * 6.116 - amount.replace(/\d/g, '').length * 3.058;

export interface PdfLine {
  text: string;
  amount?: string;
  bold?: boolean;
}

function draw({ text, amount = '', bold }: PdfLine, index: number): string {
  const at = (x: number, words: string): string =>
    `BT /${bold ? 'Bold' : 'Plain'} 11 Tf ${x.toFixed(1)} ${545 - 22 * index} Td (${words.replace(/[\\()]/g, '\\$&')}) Tj ET`;
  return `${at(40, text)} ${at(RIGHT_EDGE - widthOf(amount), amount)}`;
}

/** One A5 page of ASCII text. */
export function onePagePdf(lines: PdfLine[]): Buffer {
  const font = (name: string): string =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} >>`;
  const drawing = lines.map(draw).join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /Plain ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} >> >> >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let offsets = '0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const size = objects.length + 1;
  return Buffer.from(
    `${body}xref\n0 ${size}\n${offsets}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
