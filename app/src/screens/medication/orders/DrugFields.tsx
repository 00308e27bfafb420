import { suggestDrugs, suggestIngredients } from '@santun/domain/drugs';
import { uniq, without } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FieldFrame,
  IconButton,
  Pill,
  Row,
  TextBox,
  TextField,
  useField,
  type Form,
} from '../../../components/index.ts';
import { space } from '../../../theme/index.ts';
import type { OrderDraft } from './orderDraft.ts';

const SUGGESTIONS = 4;

export interface OrderFieldProps {
  form: Form<OrderDraft>;
}

export function DrugField({ form }: OrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const suggestions = suggestDrugs(typed, SUGGESTIONS);
  const isComplete =
    suggestions[0]?.name.toLowerCase() === typed.trim().toLowerCase();
  function choose(name: string): void {
    form.setValue('drug', name, { shouldDirty: true, shouldValidate: true });
    setTyped('');
  }
  return (
    <Column gap={space.xs}>
      <TextField
        form={form}
        name="drug"
        label={t('medication.order.drug')}
        required
        autoCorrect={false}
        onChangeText={setTyped}
      />
      {suggestions.length > 0 && !isComplete && (
        <Row
          wrap
          gap={space.xs}
          role="group"
          aria-label={t('medication.order.suggestions')}
        >
          {suggestions.map(({ name, kind, ingredients }) => (
            <Pill
              key={name}
              role="button"
              label={
                kind === 'brand' ? `${name} (${ingredients.join(' + ')})` : name
              }
              onPress={() => choose(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Lets a nurse say what is in a drug that the table does not know. */
export function IngredientsField({ form }: OrderFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const {
    value: named,
    onChange,
    frame,
  } = useField<OrderDraft, string[]>({
    form,
    name: 'ingredients',
    label: t('medication.order.ingredients'),
    hint: t('medication.order.ingredientsHint'),
  });
  function add(name: string): void {
    if (name) onChange(uniq([...named, name]));
    setTyped('');
  }
  const addTyped = (): void => add(typed.trim());
  return (
    <FieldFrame {...frame}>
      <TextBox
        aria-label={frame.label}
        value={typed}
        maxLength={80}
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        accessory={
          <IconButton
            glyph={Plus}
            label={t('medication.order.addIngredient')}
            disabled={!typed.trim()}
            onPress={addTyped}
          />
        }
      />
      <Row wrap gap={space.xs}>
        {uniq([...named, ...suggestIngredients(typed, SUGGESTIONS)]).map(
          name => (
            <Pill
              key={name}
              role="checkbox"
              label={name}
              selected={named.includes(name)}
              onPress={() =>
                named.includes(name)
                  ? onChange(without(named, name))
                  : add(name)
              }
            />
          ),
        )}
      </Row>
    </FieldFrame>
  );
}
