import { optionsOf, type Option } from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';

/** All wards, as `''`, and then each of these. */
export function wardOptions(wards: string[]): Option<string>[] {
  return optionsOf(
    ['', ...wards],
    ward => ward || i18n.t('residents.allWards'),
  );
}
