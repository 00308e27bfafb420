import { randomUUID } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import type { Chance } from '../../dev/sample/chance.ts';

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%_\\',
    "'; --",
    '"',
    '=1+1',
    '../..',
    '__proto__',
    '{{name}} $t(core)',
  ],
  ...[
    '陈'.repeat(300),
    'x'.repeat(3000),
    '-1',
    '1e999',
    '4.10403E+11',
    randomUUID(),
  ],
  ...['1900-01-01', '2199-12-31', '2027-02-30', '0000-01', '9999-12', '24:00'],
  ...['1900-01-01T00:00+14:00', '2199-12-31T23:59-12:00'],
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  ...[null, true, 0, -1, 0.001, 2 ** 31, 1e308],
  ...[[], [null], [[]], Array(2000).fill({}), {}, { toString: 1 }],
];
const ODD_HEADERS = [
  { authorization: 'Bearer' },
  { authorization: 'Bearer e30.e30.' },
  { 'x-centre-id': '' },
  { 'x-centre-id': randomUUID() },
  { 'accept-language': '__proto__' },
  { 'x-forwarded-for': ', ,nowhere' },
  { 'content-encoding': 'gzip' },
  { range: 'bytes=9999999-1' },
  ...[
    '',
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ].map(type => ({ 'content-type': type })),
];

/** Seeded ways to spoil one part of something that was fine. */
export function mischief(chance: Chance) {
  const oneOf = (...ways) => chance.pick(ways)();
  const text = () => chance.pick(ODD_TEXTS);

  function value(fine) {
    const keys = fine && typeof fine === 'object' ? Object.keys(fine) : [];
    if (keys.length === 0 || chance.happens(0.1))
      return chance.pick(ODD_VALUES);
    const key = chance.pick(keys);
    return Object.assign(fine, {
      [key]: chance.happens(0.15) ? undefined : value(fine[key]),
    });
  }

  function bytes(fine) {
    const content = Buffer.from(fine);
    const at = chance.between(0, content.length - 1);
    const insert = more =>
      Buffer.concat([
        content.subarray(0, at),
        Buffer.from(more),
        content.subarray(at),
      ]);
    return oneOf(
      () => content.subarray(0, at),
      () => content.fill(chance.between(0, 255), at, at + 1),
      () => insert(text()),
      () => insert(chance.pick([',', '\n', '9', '<a>']).repeat(100_000)),
    );
  }

  /** Replaces a CSV's cell, or an XML file's value. */
  function field(fine) {
    const parts = Buffer.from(fine)
      .toString()
      .split(/([,\n"<>])/);
    return Buffer.from(
      parts.with(chance.between(0, parts.length - 1), text()).join(''),
    );
  }
  const document = fine => chance.pick([bytes, field])(fine);

  return {
    text,
    value,
    bytes,
    document,
    headers: () => chance.pick(ODD_HEADERS),
    json: fine =>
      oneOf(
        () => bytes(JSON.stringify(fine)),
        () => '['.repeat(5000) + ']'.repeat(5000),
        () => `${'{"body":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
        () => '{"__proto__":{"role":"management"}}',
      ),
    archive(fine) {
      const files = unzipSync(fine);
      const name = chance.pick(
        Object.keys(files).filter(file => files[file].length > 0),
      );
      return zipSync({ ...files, [name]: document(files[name]) });
    },
  };
}
