import type { AllergyCheck, AllergyMatch } from '@santun/domain/drugs';
import type { AllergyOverride, Duplicate } from '@santun/domain/medication';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Typography } from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';
import { list } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';

function describeMatch({
  reason,
  guessed,
  allergen,
  ingredient,
}: AllergyMatch): string {
  return i18n.t(`medication.allergy.reasons.${guessed ? 'guessed' : reason}`, {
    allergen,
    ingredient,
  });
}

function gapsIn(check: AllergyCheck): string[] {
  const words = list(check.unrecognisedAllergies);
  return [
    words !== '' && i18n.t('medication.allergy.unknownAllergy', { words }),
    check.drugRecognition !== 'known' &&
      i18n.t('medication.allergy.unknownDrug'),
  ].filter(gap => gap !== false);
}

interface Props {
  check: AllergyCheck & { override?: AllergyOverride };
  /** Names the drug, where the screen is about more than one. */
  drug?: string;
  children?: ReactNode;
}

/** Says nothing when nothing matched, because the table cannot vouch for a drug. */
export function AllergyResult({
  check,
  drug,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { outcome, matches, override } = check;
  if (outcome === 'no_match') return null;
  const text = [...matches.map(describeMatch), ...gapsIn(check)].join('\n');
  if (outcome === 'could_not_check')
    return (
      <Notice
        tone="neutral"
        title={t('medication.allergy.couldNotCheck')}
        text={text}
      />
    );
  const title = drug
    ? t('medication.allergy.warningFor', { drug })
    : t('medication.allergy.warning');
  return (
    <Notice tone={override ? 'warning' : 'danger'} title={title} text={text}>
      {override ? (
        <Typography ink="warning">
          {t('medication.allergy.overridden', {
            name: override.by_name,
            when: format.moment(override.at),
            reason: override.reason,
          })}
        </Typography>
      ) : (
        children
      )}
    </Notice>
  );
}

export function DuplicateNotice({
  duplicates,
}: {
  duplicates: Duplicate[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (duplicates.length === 0) return null;
  const lines = duplicates.map(({ drug, ingredients }) =>
    t('medication.duplicateOf', { drug, ingredients: list(ingredients) }),
  );
  return (
    <Notice
      tone="warning"
      title={t('medication.duplicate')}
      text={lines.join('\n')}
    />
  );
}
