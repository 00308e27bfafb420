import type { Resident } from '@santun/domain/residents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditResidentMutation } from '../../api/residents.ts';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  Row,
  Typography,
} from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';

const nameOf = (scale: number): 'usual' | 'hypercapnic' =>
  scale === 1 ? 'usual' : 'hypercapnic';

/** Which SpO2 scale a resident is scored on. Others see it only when it is the unusual one. */
export function OxygenScale({
  resident,
}: {
  resident: Resident;
}): ReactElement | null {
  const { t } = useTranslation();
  const canChange = useCan('vitals.setScale');
  const [editResident] = useEditResidentMutation();
  const [proposed, setProposed] = useState<number>();
  const { id, version, spo2_scale: scale } = resident;
  if (scale === 1 && !canChange) return null;
  return (
    <Card>
      <Row>
        <Column grow gap={2}>
          <Typography variant="strong">
            {t('vitals.scale', { scale })}
          </Typography>
          <Typography variant="caption" ink="muted">
            {t(`vitals.scales.${nameOf(scale)}.use`)}
          </Typography>
        </Column>
        {canChange && (
          <Button
            compact
            variant="secondary"
            label={t('vitals.changeScale')}
            onPress={() => setProposed(scale === 1 ? 2 : 1)}
          />
        )}
      </Row>
      {proposed && (
        <ConfirmSheet
          title={t('vitals.scale', { scale: proposed })}
          text={t(`vitals.scales.${nameOf(proposed)}.question`)}
          confirmLabel={t('vitals.useScale', { scale: proposed })}
          onConfirm={() =>
            editResident({ id, version, spo2_scale: proposed }).unwrap()
          }
          onClose={() => setProposed(undefined)}
        />
      )}
    </Card>
  );
}
