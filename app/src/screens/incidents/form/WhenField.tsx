import { addMinutes } from '@santun/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  InstantField,
  Pill,
  Row,
  type Form,
} from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { useNow } from '../../../offline/useNow.ts';
import { space } from '../../../theme/index.ts';
import type { Draft } from './draft.ts';

const MINUTES_AGO = [15, 30];

export function WhenField({ form }: { form: Form<Draft> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [openedAt] = useState(useNow());
  return (
    <Column gap={space.xs}>
      <InstantField
        form={form}
        name="occurred_at"
        label={t('incidents.fields.occurred_at')}
        required
      />
      <Row wrap gap={0} style={{ columnGap: space.sm }}>
        {MINUTES_AGO.map(minutes => {
          const at = addMinutes(openedAt, -minutes);
          return (
            <Pill
              key={minutes}
              role="button"
              label={t('incidents.ago', { duration: format.duration(minutes) })}
              selected={form.watch('occurred_at') === at}
              onPress={() =>
                form.setValue('occurred_at', at, { shouldDirty: true })
              }
            />
          );
        })}
      </Row>
    </Column>
  );
}
