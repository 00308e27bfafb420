import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { phoneLookupSchema } from '@santun/domain/enquiries';
import { dayOf } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneLookupQuery } from '../../api/enquiries.ts';
import { ListRow, Notice, useSettled } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useTimezone } from '../../redux/hooks.ts';

interface Props {
  phone: string;
  /** The enquiry on screen, which is no news. */
  exceptId?: string;
  /** Holds back the warning that a half-typed number would draw. */
  isTyping?: boolean;
}

/** Says when a number has enquired before, or cannot be dialled. */
export function PhoneNotice({
  phone,
  exceptId,
  isTyping,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const timezone = useTimezone();
  const settled = useSettled(phone);
  const isReady = settled === phone && phoneLookupSchema.isValidSync({ phone });
  const lookup = usePhoneLookupQuery(isReady ? phone : skipToken).currentData;
  if (!lookup) return null;
  if (!lookup.phone_e164 && !isTyping)
    return <Notice tone="warning" text={t('enquiries.undiallable')} />;

  const others = lookup.enquiries.filter(({ id }) => id !== exceptId);
  if (others.length === 0) return null;
  return (
    <Notice
      title={t(exceptId ? 'enquiries.sameNumber' : 'enquiries.enquiredBefore')}
    >
      {others.map(({ id, contact_name, stage, created_at }) => (
        <ListRow
          key={id}
          title={contact_name}
          detail={`${format.day(dayOf(created_at, timezone))} · ${t(`enquiries.stages.${stage}`)}`}
          onPress={() =>
            navigation.dispatch(StackActions.push('Enquiry', { id }))
          }
        />
      ))}
    </Notice>
  );
}
