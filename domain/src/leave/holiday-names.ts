import type { Language } from '../text/index.ts';

/** By published name. A language that uses that name is left out. */
const TRANSLATIONS: Record<string, Partial<Record<Language, string>>> = {
  'Awal Muharam': { en: 'Awal Muharram', zh: '回历元旦' },
  'Awal Ramadan': { en: 'First day of Ramadan', zh: '斋戒月首日' },
  'Christmas Eve': { zh: '平安夜' },
  Deepavali: { zh: '屠妖节' },
  'Good Friday': { zh: '耶稣受难日' },
  'Hari Arafah': { en: 'Arafat Day', zh: '阿拉法日' },
  'Hari Gawai Dayak': { en: 'Gawai Dayak', zh: '达雅丰收节' },
  'Hari Hol Almarhum Sultan Ahmad Shah': {
    en: 'Sultan Ahmad Shah Memorial Day',
    zh: '已故苏丹阿末沙忌辰',
  },
  'Hari Hol Almarhum Sultan Iskandar': {
    en: 'Sultan Iskandar Memorial Day',
    zh: '已故苏丹依斯干达忌辰',
  },
  'Hari Jadi Yang di-Pertua Negeri Melaka': {
    en: "Melaka Governor's Birthday",
    zh: '马六甲州元首华诞',
  },
  'Hari Jadi Yang di-Pertua Negeri Pulau Pinang': {
    en: "Penang Governor's Birthday",
    zh: '槟州元首华诞',
  },
  'Hari Jadi Yang di-Pertua Negeri Sabah': {
    en: "Sabah Governor's Birthday",
    zh: '沙巴州元首华诞',
  },
  'Hari Jadi Yang di-Pertua Negeri Sarawak': {
    en: "Sarawak Governor's Birthday",
    zh: '砂拉越州元首华诞',
  },
  'Hari Kebangsaan': { en: 'National Day', zh: '国庆日' },
  'Hari Kemerdekaan Sarawak': {
    en: 'Sarawak Independence Day',
    zh: '砂拉越独立日',
  },
  'Hari Keputeraan Raja Perlis': {
    en: "Raja of Perlis's Birthday",
    zh: '玻璃市拉惹华诞',
  },
  'Hari Keputeraan Sultan Johor': {
    en: "Sultan of Johor's Birthday",
    zh: '柔佛苏丹华诞',
  },
  'Hari Keputeraan Sultan Kedah': {
    en: "Sultan of Kedah's Birthday",
    zh: '吉打苏丹华诞',
  },
  'Hari Keputeraan Sultan Kelantan': {
    en: "Sultan of Kelantan's Birthday",
    zh: '吉兰丹苏丹华诞',
  },
  'Hari Keputeraan Sultan Pahang': {
    en: "Sultan of Pahang's Birthday",
    zh: '彭亨苏丹华诞',
  },
  'Hari Keputeraan Sultan Perak': {
    en: "Sultan of Perak's Birthday",
    zh: '霹雳苏丹华诞',
  },
  'Hari Keputeraan Sultan Selangor': {
    en: "Sultan of Selangor's Birthday",
    zh: '雪兰莪苏丹华诞',
  },
  'Hari Keputeraan Sultan Terengganu': {
    en: "Sultan of Terengganu's Birthday",
    zh: '登嘉楼苏丹华诞',
  },
  'Hari Keputeraan Yang di-Pertuan Agong': {
    en: "Yang di-Pertuan Agong's Birthday",
    zh: '国家元首华诞',
  },
  'Hari Keputeraan Yang di-Pertuan Besar Negeri Sembilan': {
    en: "Negeri Sembilan Ruler's Birthday",
    zh: '森美兰严端华诞',
  },
  'Hari Krismas': { en: 'Christmas Day', zh: '圣诞节' },
  'Hari Malaysia': { en: 'Malaysia Day', zh: '马来西亚日' },
  'Hari Pekerja': { en: 'Labour Day', zh: '劳动节' },
  'Hari Pengisytiharan Tarikh Kemerdekaan': {
    en: 'Declaration of Independence Day',
    zh: '独立日期宣布纪念日',
  },
  'Hari Raya Puasa': { zh: '开斋节' },
  'Hari Raya Puasa (Hari Kedua)': {
    en: 'Hari Raya Puasa (second day)',
    zh: '开斋节（第二天）',
  },
  'Hari Raya Puasa (Hari Ketiga)': {
    en: 'Hari Raya Puasa (third day)',
    zh: '开斋节（第三天）',
  },
  'Hari Raya Qurban': { en: 'Hari Raya Haji', zh: '哈芝节' },
  'Hari Raya Qurban (Hari Kedua)': {
    en: 'Hari Raya Haji (second day)',
    zh: '哈芝节（第二天）',
  },
  'Hari Wesak': { en: 'Wesak Day', zh: '卫塞节' },
  'Hari Wilayah Persekutuan': {
    en: 'Federal Territory Day',
    zh: '联邦直辖区日',
  },
  'Israk dan Mikraj': { en: 'Israk and Mikraj', zh: '登霄日' },
  'Maulidur Rasul': {
    en: "Prophet Muhammad's Birthday",
    zh: '先知穆罕默德诞辰',
  },
  'Nuzul Al-Quran': { zh: '可兰经降世日' },
  'Pesta Kaamatan': { en: 'Harvest Festival', zh: '丰收节' },
  'Tahun Baharu': { en: "New Year's Day", zh: '元旦' },
  'Tahun Baharu Cina': { en: 'Chinese New Year', zh: '农历新年' },
  'Tahun Baharu Cina (Hari Kedua)': {
    en: 'Chinese New Year (second day)',
    zh: '农历新年（年初二）',
  },
  Thaipusam: { zh: '大宝森节' },
  'Ulang Tahun Perisytiharan Tapak Warisan Dunia': {
    en: 'George Town World Heritage Day',
    zh: '乔治市入遗纪念日',
  },
  'Ulang Tahun Pertabalan Sultan Terengganu': {
    en: "Sultan of Terengganu's Installation Day",
    zh: '登嘉楼苏丹登基纪念日',
  },
};

/** A holiday is stored under its published name, or whatever the centre called it. */
export function holidayName(stored: string, language: Language): string {
  return TRANSLATIONS[stored]?.[language] ?? stored;
}
