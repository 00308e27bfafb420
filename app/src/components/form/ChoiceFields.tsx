import { xor } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.ts';
import { Icon } from '../Icon.tsx';
import { keptControl } from '../keptControl.tsx';
import { Row } from '../Layout.tsx';
import { Pill } from '../Pills.tsx';
import { Select, type Option } from '../Select.tsx';
import { SwitchRow } from '../SwitchRow.tsx';
import { Typography } from '../Typography.tsx';
import { FieldFrame, useField, type FieldProps } from './Field.tsx';
import { InputFrame } from './TextBox.tsx';

type Choice = string | number | boolean;

interface PillsProps<Value> extends Omit<
  ComponentProps<typeof FieldFrame>,
  'children'
> {
  options: readonly Option<Value>[];
  /** An array, when several can be chosen. */
  value: Value | Value[] | undefined;
  /** Hears the option that was tapped. */
  onChange: (tapped: Value) => void;
}

/** A few options as pills, under a label. */
export const ChoicePills = keptControl(function ChoicePills<
  Value extends Choice,
>({ options, value, onChange, ...frame }: PillsProps<Value>): ReactElement {
  const takesSeveral = Array.isArray(value);
  return (
    <FieldFrame {...frame}>
      <Row
        wrap
        role={takesSeveral ? 'group' : 'radiogroup'}
        aria-label={frame.label}
        gap={space.sm}
        style={styles.pills}
      >
        {options.map(option => (
          <Pill
            key={String(option.value)}
            role={takesSeveral ? 'checkbox' : 'radio'}
            label={option.label}
            selected={
              takesSeveral
                ? value.includes(option.value)
                : value === option.value
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
});

/** Pills in a form. It takes several when the draft holds an array. */
export function ChoiceField<Draft extends FieldValues>({
  options,
  ...props
}: FieldProps<Draft> & { options: readonly Option<Choice>[] }): ReactElement {
  const { value, onChange, frame } = useField<Draft, Choice | Choice[]>(props);
  return (
    <ChoicePills
      {...frame}
      options={options}
      value={value}
      onChange={tapped =>
        onChange(Array.isArray(value) ? xor(value, [tapped]) : tapped)
      }
    />
  );
}

/** One of many options, from the platform's picker. */
export function SelectField<Draft extends FieldValues>({
  options,
  ...props
}: FieldProps<Draft> & { options: readonly Option[] }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, frame } = useField(props);
  const chosen = options.find(option => option.value === value);
  const unchosen = { value, label: t('common.choose') };
  return (
    <FieldFrame {...frame}>
      <Select
        label={frame.label}
        options={chosen ? options : [unchosen, ...options]}
        value={value}
        onChange={onChange}
      >
        <InputFrame isFaulty={Boolean(frame.error)}>
          <Row grow spread wrap={false} gap={space.xs} style={styles.select}>
            <Typography variant="input" ink={chosen ? 'ink' : 'muted'}>
              {(chosen ?? unchosen).label}
            </Typography>
            <Icon glyph={ChevronDown} ink="muted" />
          </Row>
        </InputFrame>
      </Select>
    </FieldFrame>
  );
}

export function SwitchField<Draft extends FieldValues>(
  props: FieldProps<Draft>,
): ReactElement {
  const { value, onChange } = useField<Draft, boolean>(props);
  return (
    <SwitchRow
      label={props.label}
      hint={props.hint}
      value={value}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  pills: { rowGap: 0 },
  select: { paddingHorizontal: 14, paddingVertical: space.sm },
});
