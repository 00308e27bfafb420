const FONT_SIZE = 10;
const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 15;
const MARGIN = 28;

/** One page of fixed-width ASCII text, cut to fit its lines. */
export function textPdf(lines: string[]): Buffer {
  const width =
    Math.max(...lines.map(({ length }) => length)) * CHARACTER_WIDTH +
    2 * MARGIN;
  const height = lines.length * LINE_HEIGHT + 2 * MARGIN;
  const content = [
    `BT /F ${FONT_SIZE} Tf ${LINE_HEIGHT} TL ${MARGIN} ${height - MARGIN} Td`,
    ...lines.map(line => `(${line.replace(/[()\\]/g, '\\$&')}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>',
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
    'latin1',
  );
}
