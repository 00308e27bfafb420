import { memoize, uniq } from 'es-toolkit';
import {
  FIELD_CHOICES,
  headingOf,
  LIST_FIELDS,
  type ListChoice,
  type ListField,
  type ListName,
} from '../imports/index.ts';
import { LANGUAGES, translate, type Message } from '../text/index.ts';

// What homes write, besides each field's own name and its heading in the three languages.
const HEADINGS: Record<ListField, string> = {
  name: 'full name, resident, resident name, patient name, client name, nama penuh, penghuni, nama penghuni, nama pesakit, product, product name, item, item name, produk, nama produk, barang, nama barang, nama item, item description, perkara, butiran, 姓名, 全名, 品名',
  ic_no:
    'ic, ic number, no ic, nombor ic, nric, nric no, nric number, no nric, mykad, no mykad, mykad no, mykad number, kp, no kp, nombor kp, no kp baru, kad pengenalan, no kad pengenalan, nombor kad pengenalan, identity card, identity card no, passport, passport no, passport number, pasport, no pasport, 身份证, 身份证号码, 护照号码',
  dob: 'birth date, birthday, born, t lahir, tkh lahir, 生日',
  gender: 'sex',
  ward: 'ward no, no wad, wing, block, blok',
  floor: 'level, aras',
  room: 'room no, room number, no bilik, nombor bilik, 房间',
  status: 'resident status, status penghuni',
  care_status:
    'care level, level of care, dependency, status jagaan, status penjagaan, tahap penjagaan',
  allergies:
    'allergy, known allergies, drug allergy, drug allergies, food allergy, food allergies, allergic to, allergy history, alergi, alahan ubat, alahan makanan, sejarah alahan, 过敏, 过敏史, 药物过敏, 食物过敏',
  diagnoses: 'medical conditions, medical history, penyakit, sejarah penyakit',
  emergency_contact:
    'emergency contact name, emergency contact no, emergency phone, next of kin, next of kin phone, nok, waris, nama waris, tel waris, no tel waris, telefon waris, no telefon waris, hubungan, relationship, hp waris, no hp waris, nok name, nok contact, nok phone, guardian, nama penjaga, hubungan kecemasan, kenalan kecemasan, no kecemasan',
  address: 'alamat, 地址',
  admitted_on:
    'admitted, date admitted, date of admission, tarikh masuk, tkh masuk, tarikh kemasukan, tarikh daftar',
  left_reason: 'discharge reason',
  left_at: 'discharge date, date of discharge, tarikh discaj',
  sku: 'code, item code, product code, stock code, kod, kod item, kod barang, kod produk, kod stok, 编号',
  category: 'type, jenis',
  unit: 'units, uom, unit of measure, unit ukuran',
  qty: 'stock, in stock, on hand, balance, bal qty, qty on hand, opening stock, stok, baki, baki stok, 库存',
  reorder_level:
    'reorder, reorder point, min, min qty, minimum, min stock, minimum stock, paras pesanan, paras minimum, stok minimum, tahap pesanan semula',
  unit_cost:
    'cost, cost price, cost per unit, purchase price, kos, kos seunit, kos unit, harga kos, harga beli, 成本',
  unit_price:
    'price, selling price, price per unit, harga, harga jual, harga jualan, harga seunit, harga unit, 售价, 价格',
  discontinued: '',
};

const CHOICES: Record<ListChoice, string> = {
  female: 'f, p, woman, wanita',
  male: 'm, l, man, laki-laki',
  active: '',
  homecare: 'jagaan rumah, penjagaan di rumah',
  inactive: '',
  independent: 'mandiri',
  assisted: 'bantuan, perlu bantuan, separa berdikari, semi-dependent',
  high_dependency: 'pergantungan tinggi, terlantar, bedridden',
  palliative: '',
  discharged: 'discharge',
  transferred: 'transfer, pindah, berpindah',
  deceased: 'died, passed away, meninggal',
  consumable: 'pakai habis, guna habis, bahan guna habis, bahan pakai habis',
  drug: 'medicine, medicines, medication, ubat, ubat-ubatan',
  equipment: 'alatan',
  food_beverage:
    'f&b, food, food and beverage, food & beverages, makanan, minuman, makanan & minuman',
  true: 'y, 1',
  false: 'n, 0',
};

const fold = (words: string): string =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function glossary<Term extends string>(
  terms: { value: Term; label: Message }[],
  others: Record<Term, string>,
): Map<string, Term> {
  return new Map(
    terms.flatMap(({ value, label }) =>
      [
        value,
        ...LANGUAGES.map(language => translate(label, language)),
        ...others[value].split(',').filter(Boolean),
      ].map(words => [fold(words), value]),
    ),
  );
}

const headingsOf = memoize((list: ListName) =>
  glossary(
    LIST_FIELDS[list].map(value => ({ value, label: headingOf(value) })),
    HEADINGS,
  ),
);

const choicesOf = memoize((field: ListField) =>
  glossary(FIELD_CHOICES[field] ?? [], CHOICES),
);

/** Also knows "Jantina (L/P)" and "Nama / Name", but not "Wad / Bilik", which names two. */
export function fieldHeaded(list: ListName, heading: string): ListField | null {
  const known = headingsOf(list);
  const [field = null, other] = uniq(
    heading.split(/[/(（\n]/).flatMap(part => known.get(fold(part)) ?? []),
  );
  return known.get(fold(heading)) ?? (other ? null : field);
}

export function choiceWritten(
  field: ListField,
  words: string,
): ListChoice | undefined {
  return choicesOf(field).get(fold(words));
}
