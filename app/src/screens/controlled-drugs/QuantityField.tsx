import type { StockUnit } from '@santun/domain/medication';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  TextField,
  Typography,
  type FieldProps,
  type TextBoxProps,
} from '../../components/index.ts';
import { space } from '../../theme/index.ts';

/** An amount of stock, with its unit in view so that nobody types milligrams. */
export function QuantityField<Draft extends FieldValues>({
  unit,
  ...props
}: FieldProps<Draft> & TextBoxProps & { unit: StockUnit }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      inputMode="decimal"
      accessory={
        <Typography ink="muted" style={styles.unit}>
          {t(`controlledDrugs.units.${unit}`)}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: space.card },
});
