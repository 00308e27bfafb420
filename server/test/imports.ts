import writeWorkbook from 'write-excel-file/node';
import { ok } from './api.ts';

/** A home's own list, with only the columns that every home has. */
export const HOME_LIST = [
  'Nama,No. KP,Tarikh Lahir,Jantina,Wad,Bilik',
  'Tan Ah Kow,410403-10-5123,03/04/1941,L,Wad A,101',
  '陈美玲,410415-10-5124,15/04/1941,P,Wad A,102',
].join('\n');

export const STOCK_LIST = [
  'Kod,Nama Barang,Kategori,Unit,Kuantiti,Paras Minimum,Kos,Harga',
  'EQ-1,Kerusi roda,Peralatan,unit,3,1,"RM 1,250.00","RM1,500"',
  '0012,Susu tepung,Makanan,kg,0,0.75,8.20,0',
].join('\n');

export function sendList(person, list: string, content, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'upload');
  return person.post(`/imports/${list}?${new URLSearchParams(query)}`, form);
}

export const preview = (person, list: string, content, query = {}) =>
  ok(sendList(person, list, content, { dry_run: true, ...query }));

/** A workbook, from each sheet's name and rows. */
export function workbook(sheets: Record<string, unknown[][]>) {
  return writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBuffer();
}
